import Alerts from '../components/home/Alerts';
import BroadcastCard from '../components/home/BroadcastCard';
import DeviceTiles from '../components/home/DeviceTiles';
import ModeCard from '../components/home/ModeCard';
import NextPrayerCard from '../components/home/NextPrayerCard';
import Screen from '../components/Screen';
import { useMosque } from '../hooks/useMosque';

export default function HomeScreen() {
  const { mosque } = useMosque();
  return (
    <Screen testID="home-screen" title={mosque.name}>
      <NextPrayerCard />
      <BroadcastCard />
      <Alerts />
      <ModeCard />
      <DeviceTiles />
    </Screen>
  );
}
