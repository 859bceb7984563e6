import DraftNotice from '../components/DraftNotice';
import Fact from '../components/Fact';
import ScheduleForm from '../components/schedule/ScheduleForm';
import TodayCard from '../components/schedule/TodayCard';
import Screen from '../components/Screen';
import { useDraft } from '../hooks/useDrafts';
import { useMosque } from '../hooks/useMosque';
import { useTranslation } from '../hooks/useTranslation';

export default function ScheduleScreen() {
  const { t } = useTranslation();
  const { mosque, can } = useMosque();
  const { draft } = useDraft('settings', mosque.id);
  if (can('automation')) return <ScheduleForm />;
  return (
    <Screen testID="schedule-screen" title={t('sections.Schedule')}>
      <DraftNotice draft={draft} />
      <TodayCard settings={mosque} />
      <Fact icon="compass">{t(`schedule.methods.${mosque.calcMethod}`)}</Fact>
      <Fact icon="lock">{t('schedule.readOnly')}</Fact>
    </Screen>
  );
}
