import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/layout';
import { useLiveAdhan } from '../../hooks/useLiveAdhan';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import { formatClock } from '../../utils/format';
import { skipAdhan } from '../../utils/live/liveSession';
import CheckRow from '../CheckRow';
import Text from '../Text';

function tickedKey({ phase, skip, outage }, kind) {
  if (!skip.isConfirmed && !(outage && phase === 'stopping')) return 'unconfirmed';
  // A hub that hears no Stop takes the call for a failed one, and plays the adhan unless enough voice has sounded.
  return outage ? 'atRisk' : `${kind}.skipped`;
}

/** Says that an adhan will wait for this broadcast, or is waiting now. A tick counts once the hub holds it. */
export default function AdhanNotice({ live }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { mosque } = useMosque();
  const adhan = useLiveAdhan(live);
  if (!adhan) return null;

  const { prayer, atMs, kind } = adhan;
  const isTicked = live.skip?.prayer === prayer;
  return (
    <View testID="live-adhan" style={[styles.notice, { backgroundColor: colors.surfaceVariant }]}>
      <Text role="status" aria-live="polite" variant="label" tone="accent" style={styles.title}>
        {t(`live.adhan.${kind}.title`, {
          prayer: t(`prayers.${prayer}`),
          time: atMs && formatClock(atMs, mosque.timezone),
        })}
      </Text>
      <CheckRow
        testID="live-skip-adhan"
        label={t(live.to ? 'live.adhan.mark' : 'live.adhan.skip')}
        hint={t(`live.adhan.${isTicked ? tickedKey(live, kind) : `${kind}.follows`}`)}
        value={isTicked}
        disabled={live.phase === 'stopping'}
        onChange={(skips) => skipAdhan(skips ? prayer : null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, borderRadius: RADIUS.control },
  title: { marginBottom: -SPACE.xs },
});
