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

/** Says that an adhan will wait for this broadcast, or is waiting now. A tick counts once the hub holds it. */
export default function AdhanNotice({ live }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { mosque } = useMosque();
  const adhan = useLiveAdhan(live);
  if (!adhan) return null;

  const { prayer, atMs, kind } = adhan;
  const isTicked = live.skip?.prayer === prayer;
  const settled = `${kind}.${isTicked ? 'skipped' : 'follows'}`;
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
        hint={t(`live.adhan.${isTicked && !live.skip.isConfirmed ? 'unconfirmed' : settled}`)}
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
