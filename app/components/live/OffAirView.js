import { Linking, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../constants/layout';
import { useHubStatus } from '../../hooks/useHub';
import { useGoLive } from '../../hooks/useLiveSession';
import { useTranslation } from '../../hooks/useTranslation';
import { standingError } from '../../utils/hubStatus';
import { endingOf } from '../../utils/live/wording';
import Button from '../Button';
import { UrgentAlert } from '../home/Alerts';
import HubError from '../home/HubError';
import Icon from '../Icon';
import Text from '../Text';
import { lookOf } from './looks';

/** After these, trying again cannot help or is not wanted. */
const DEAD_ENDS = [
  'stopped_cut_off',
  'needs_development_build',
  'unsupported_browser',
  'insecure_page',
  'not_permitted',
  'permission_withdrawn',
];

/** Why the broadcast did not start, or ended without the speaker asking. */
export function OffAirView() {
  const translator = useTranslation();
  const { t } = translator;
  const { fill, ink, icon } = lookOf('ended', useTheme().colors);
  const live = useSelector((state) => state.live);
  const isRefused = live.problem.code.startsWith('permission_denied');
  const startTitle = isRefused ? 'live.titles.refused' : 'live.titles.notStarted';
  return (
    <>
      <UrgentAlert />
      <View
        testID="live-problem"
        role="alert"
        aria-live="assertive"
        style={[styles.sign, { backgroundColor: fill }]}
      >
        <Icon name={icon} size={56} color={ink} />
        <Text variant={live.onAirAtMs ? 'display' : 'title'} center color={ink}>
          {t(live.onAirAtMs ? 'live.titles.offAir' : startTitle)}
        </Text>
        <Text bold center color={ink}>
          {endingOf(translator, live)}
        </Text>
        {live.lostSec > 0 && (
          <Text center color={ink}>
            {t('live.lost', { seconds: live.lostSec })}
          </Text>
        )}
      </View>
    </>
  );
}

/** Going live again clears the hub's error, so one that is not this broadcast's own is shown on the way. */
export function OffAirButtons({ onLeave }) {
  const { t } = useTranslation();
  const goLive = useGoLive();
  const { problem, broadcastId, onAirAtMs, to, skip } = useSelector((state) => state.live);
  const error = standingError(useHubStatus().hub);
  const isAnothersError = Boolean(error) && (!broadcastId || error.broadcastId !== broadcastId);
  const againLabel = to ? 'live.callAgain' : onAirAtMs ? 'live.again' : 'common.retry';
  // A page cannot open the browser's settings, so its refusal has a code of its own, whose text shows the way.
  const needsSettings = problem.code === 'permission_denied';
  return (
    <>
      {needsSettings && (
        <Button large icon="settings" label={t('live.openSettings')} onPress={() => Linking.openSettings()} />
      )}
      {!DEAD_ENDS.includes(problem.code) && (
        <>
          {isAnothersError && <HubError error={error} />}
          <Button
            testID="live-again"
            large={!needsSettings}
            kind={needsSettings ? 'outlined' : 'filled'}
            icon="mic"
            label={t(isAnothersError ? 'home.acknowledgeAndGoLive' : againLabel)}
            onPress={() => goLive({ errorAt: error?.at, to, skipAdhan: skip?.prayer })}
          />
        </>
      )}
      {/* It covers the place of Stop, where a thumb may already be on its way. */}
      <Button
        testID="live-leave"
        kind="outlined"
        large={Boolean(onAirAtMs)}
        label={t('live.backHome')}
        onPress={onLeave}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sign: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
  },
});
