import { Linking, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useGoLive } from '../../hooks/useLiveSession';
import { useTranslation } from '../../hooks/useTranslation';
import { problemText } from '../../utils/live/wording';
import Button from '../Button';
import { EmptyState } from '../States';

/** Trying again cannot help with these. */
const DEAD_ENDS = [
  'needs_development_build',
  'unsupported_browser',
  'insecure_page',
  'not_permitted',
  'permission_withdrawn',
];

const selectHasBeenOnAir = (state) => state.live.onAirAtMs !== null;

/** Why the broadcast did not start, or ended without the speaker asking. */
export function ProblemView({ problem }) {
  const translator = useTranslation();
  const hasBeenOnAir = useSelector(selectHasBeenOnAir);
  const isRefused = problem.code.startsWith('permission_denied');
  const startTitle = isRefused ? 'live.titles.refused' : 'live.titles.notStarted';
  return (
    <View style={styles.view}>
      <EmptyState
        testID="live-problem"
        role="alert"
        aria-live="assertive"
        icon={problem.isLocal ? 'mic-off' : 'alert-triangle'}
        title={translator.t(hasBeenOnAir ? 'live.titles.offAir' : startTitle)}
        text={problemText(translator, problem)}
      />
    </View>
  );
}

export function ProblemButtons({ problem, onLeave }) {
  const { t } = useTranslation();
  const goLive = useGoLive();
  const hasBeenOnAir = useSelector(selectHasBeenOnAir);
  const acknowledge = useSelector((state) => state.live.acknowledges);
  // A page cannot open the browser's settings, so its refusal has a code of its own, whose text shows the way.
  const needsSettings = problem.code === 'permission_denied';
  return (
    <>
      {needsSettings && (
        <Button large icon="settings" label={t('live.openSettings')} onPress={() => Linking.openSettings()} />
      )}
      {!DEAD_ENDS.includes(problem.code) && (
        <Button
          testID="live-again"
          large={!needsSettings}
          kind={needsSettings ? 'outlined' : 'filled'}
          icon="mic"
          label={t(hasBeenOnAir ? 'live.again' : 'common.retry')}
          onPress={() => goLive({ acknowledge })}
        />
      )}
      <Button testID="live-leave" kind="text" label={t('live.backHome')} onPress={onLeave} />
    </>
  );
}

const styles = StyleSheet.create({ view: { flexGrow: 1, justifyContent: 'center' } });
