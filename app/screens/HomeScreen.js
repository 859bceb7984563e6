import Alerts, { UrgentAlert } from '../components/home/Alerts';
import BroadcastCard from '../components/home/BroadcastCard';
import DeviceTiles from '../components/home/DeviceTiles';
import ModeCard from '../components/home/ModeCard';
import NextPrayerCard from '../components/home/NextPrayerCard';
import Screen from '../components/Screen';
import VolumeCard from '../components/sound/VolumeCard';
import TimetableEndsBanner from '../components/timetable/TimetableEndsBanner';
import { useMosque } from '../hooks/useMosque';

export default function HomeScreen() {
  const { mosque } = useMosque();
  return (
    <Screen testID="home-screen" title={mosque.name}>
      <UrgentAlert />
      <NextPrayerCard />
      <BroadcastCard />
      <Alerts />
      <TimetableEndsBanner />
      <ModeCard />
      <VolumeCard />
      <DeviceTiles />
    </Screen>
  );
}
