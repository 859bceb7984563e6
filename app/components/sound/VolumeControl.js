import { StyleSheet, View } from 'react-native';
import { useHubCommand, useHubStatus } from '../../hooks/useHub';
import { useTranslation } from '../../hooks/useTranslation';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Row from '../Row';
import Text from '../Text';

const STEP_PERCENT = 10;

/** One output's volume as the hub confirmed it. Steps, since a slider brushed while scrolling could mute the mosque. */
export default function VolumeControl({ output }) {
  const { t } = useTranslation();
  const { hub, whyNot } = useHubStatus();
  // Quick taps add up, and the scope sends them in order.
  const command = useHubCommand((hubClient, percent) => hubClient.setVolume(output, percent), {
    scope: { id: 'volume' },
  });
  const confirmed = hub?.online ? hub.volumes[output] : null;
  const wanted = command.isPending ? command.variables : confirmed;
  const isLocked = Boolean(whyNot('setVolume', { output }));
  const name = t(`sound.outputs.${output}`);
  return (
    <View role="group" aria-label={name}>
      <Row gap={0}>
        <Text bold style={styles.name}>
          {name}
        </Text>
        <IconButton
          filled
          // Home's warning of a volume at 0 moves this row, so the steps to and from 0 are not repeated.
          repeatable={wanted > STEP_PERCENT}
          testID={`volume-${output}-down`}
          icon="minus"
          label={t('sound.quieter')}
          disabled={isLocked || wanted === 0}
          onPress={() => command.mutate(Math.max(0, wanted - STEP_PERCENT))}
        />
        <Text
          testID={`volume-${output}`}
          aria-live="polite"
          aria-busy={command.isPending}
          variant="heading"
          tone={confirmed === 0 ? 'warning' : 'plain'}
          center
          style={[styles.percent, command.isPending && styles.pending]}
        >
          {confirmed === null ? '–' : `${confirmed}%`}
        </Text>
        <IconButton
          filled
          repeatable={wanted > 0}
          testID={`volume-${output}-up`}
          icon="plus"
          label={t('sound.louder')}
          disabled={isLocked || wanted === 100}
          onPress={() => command.mutate(Math.min(100, wanted + STEP_PERCENT))}
        />
      </Row>
      <Notice error={command.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  percent: { minWidth: 68 },
  pending: { opacity: 0.5 },
});
