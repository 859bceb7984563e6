import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/layout';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDuration } from '../../utils/format';
import { elapsedSec } from '../../utils/hubStatus';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import UserText from '../UserText';

const KIND_ICONS = { live: 'mic', recording: 'play', adhan: 'volume-2', test: 'bell' };

function Bar({ value, max, ink }) {
  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.floor(value)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${(100 * value) / max}%`, backgroundColor: ink }]} />
    </View>
  );
}

function Download({ percent, ink }) {
  const { t } = useTranslation();
  return (
    <View testID="download" style={styles.progress}>
      <Bar value={percent} max={100} ink={ink} />
      <Text color={ink}>{t('home.downloading', { percent: Math.floor(percent) })}</Text>
    </View>
  );
}

function starterText(t, { centreName, userName }) {
  if (centreName) return t('central.calledBy', { centre: centreName, name: userName });
  return userName ? t('home.startedBy', { name: userName }) : t('home.startedBySchedule');
}

function Progress({ broadcast, receivedAtMs, ink }) {
  const seconds = elapsedSec(broadcast, receivedAtMs, useNow(500));
  const { durationSec } = broadcast;
  return (
    <View testID="progress" style={styles.progress}>
      {durationSec ? <Bar value={seconds} max={durationSec} ink={ink} /> : null}
      <Row style={styles.spread}>
        <Text variant={durationSec ? 'label' : 'title'} color={ink}>
          {formatDuration(seconds)}
        </Text>
        {durationSec ? (
          <Text variant="label" color={ink}>
            {formatDuration(durationSec)}
          </Text>
        ) : null}
      </Row>
    </View>
  );
}

/** Who is on air, with what and for how long. It turns red only once the mosque can hear. */
export default function OnAirPanel({ hub, receivedAtMs, children }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { broadcast } = hub;
  const isOnAir = hub.broadcastState !== 'connecting';
  const ink = isOnAir ? colors.onOnAir : colors.onSurface;
  const what = t(`home.what.${broadcast.kind}`, {
    title: broadcast.title ?? '',
    prayer: broadcast.prayer ? t(`prayers.${broadcast.prayer}`) : '',
  });
  const hasFallenBack = isOnAir && hub.mode === 'radio' && broadcast.output === 'speaker';
  return (
    <View
      testID="on-air"
      style={[styles.panel, { backgroundColor: isOnAir ? colors.onAir : colors.surfaceVariant }]}
    >
      <Row gap={SPACE.sm}>
        <Icon name={KIND_ICONS[broadcast.kind]} color={ink} />
        <Text testID="broadcast-state" aria-live="polite" variant="title" color={ink} style={styles.fill}>
          {t(`home.state.${hub.broadcastState}`)}
        </Text>
      </Row>
      <View>
        <UserText variant="heading" color={ink}>
          {what}
        </UserText>
        <Text color={ink}>{starterText(t, broadcast)}</Text>
        {broadcast.audience > 0 && (
          <Text color={ink}>{t('log.centralCall', { count: broadcast.audience + 1 })}</Text>
        )}
        {hasFallenBack && <Text color={ink}>{t('home.fellBack')}</Text>}
      </View>
      {isOnAir && <Progress broadcast={broadcast} receivedAtMs={receivedAtMs} ink={ink} />}
      {broadcast.downloadPercent != null && <Download percent={broadcast.downloadPercent} ink={ink} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.lg, gap: SPACE.sm, borderRadius: RADIUS.control },
  fill: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  progress: { gap: SPACE.xs },
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: RADIUS.round,
    backgroundColor: 'rgba(0, 0, 0, 0.3)',
  },
  bar: { borderRadius: RADIUS.round },
});
