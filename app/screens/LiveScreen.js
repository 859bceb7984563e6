import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { OffAirButtons, OffAirView } from '../components/live/OffAirView';
import OnAirView from '../components/live/OnAirView';
import StopSpeaking from '../components/live/StopSpeaking';
import Screen from '../components/Screen';
import { useTranslation } from '../hooks/useTranslation';
import { selectIsLiveHere } from '../redux/liveSlice';
import { dismissLive } from '../utils/live/liveSession';

/** A window on utils/live/liveSession.js. Opening it starts nothing, and leaving it ends nothing. */
export default function LiveScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useStore();
  const isFocused = useIsFocused();
  const isLive = useSelector(selectIsLiveHere);
  const hasEnded = useSelector((state) => state.live.phase === 'ended');
  const isOff = !isLive && !hasEnded;

  useEffect(() => {
    if (isOff && isFocused) navigation.popTo('Sections', { screen: 'Home' });
  }, [isOff, isFocused, navigation]);

  // A problem that has been read here need not follow the user round the app.
  useEffect(() => navigation.addListener('blur', () => dismissLive(store)), [navigation, store]);

  const offAirButtons = hasEnded && <OffAirButtons onLeave={() => dismissLive(store)} />;
  return (
    <Screen
      testID="live-screen"
      title={t('live.title')}
      footer={isLive ? <StopSpeaking testID="live-stop" /> : offAirButtons}
    >
      {isLive && <OnAirView />}
      {hasEnded && <OffAirView />}
    </Screen>
  );
}
