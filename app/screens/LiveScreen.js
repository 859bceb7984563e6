import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import OnAirView from '../components/live/OnAirView';
import { ProblemButtons, ProblemView } from '../components/live/ProblemView';
import StopButton from '../components/live/StopButton';
import Screen from '../components/Screen';
import { useTranslation } from '../hooks/useTranslation';
import { liveCleared } from '../redux/liveSlice';

/** A window on utils/live/liveSession.js. Opening it starts nothing, and leaving it ends nothing. */
export default function LiveScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useStore();
  const isFocused = useIsFocused();
  const isOff = useSelector((state) => state.live.phase === 'off');
  const problem = useSelector((state) => state.live.problem);

  useEffect(() => {
    if (isOff && isFocused) navigation.popTo('Sections', { screen: 'Home' });
  }, [isOff, isFocused, navigation]);

  // A problem that has been read here need not follow the user round the app.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        if (store.getState().live.problem) store.dispatch(liveCleared());
      }),
    [navigation, store],
  );

  const leave = () => store.dispatch(liveCleared());
  const footer = problem ? <ProblemButtons problem={problem} onLeave={leave} /> : <StopButton />;
  return (
    <Screen testID="live-screen" title={t('live.title')} footer={isOff ? null : footer}>
      {problem && <ProblemView problem={problem} />}
      {!problem && !isOff && <OnAirView />}
    </Screen>
  );
}
