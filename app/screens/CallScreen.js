import MosqueList, { MosqueRow } from '../components/central/MosqueList';
import StopCall from '../components/central/StopCall';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import { QueryState } from '../components/States';
import Text from '../components/Text';
import { useCall } from '../hooks/useCentral';
import { useTranslation } from '../hooks/useTranslation';

/** In the order of the list: those that need someone's attention come first. */
const OUTCOMES = {
  failed: { rank: 0, icon: 'alert-triangle', tone: 'warning' },
  connecting: { rank: 1, icon: 'loader', tone: 'muted' },
  incomplete: { rank: 2, icon: 'volume-1', tone: 'warning' },
  sounding: { rank: 3, icon: 'volume-2', tone: 'success' },
  sounded: { rank: 3, icon: 'check-circle', tone: 'success' },
};

const isHeard = ({ state }) => state === 'sounding' || state === 'sounded';
const outcomeOf = (mosque) => OUTCOMES[isHeard(mosque) && mosque.droppedMs > 0 ? 'incomplete' : mosque.state];
const rankOf = (mosque) => outcomeOf(mosque).rank;

function OutcomeRow({ mosque }) {
  const { t, refusalText } = useTranslation();
  const { name, state, cause, droppedMs } = mosque;
  const { icon, tone } = outcomeOf(mosque);
  const status = [
    cause ? t(`central.causes.${cause}`, { defaultValue: refusalText(cause) }) : t(`central.states.${state}`),
    droppedMs > 0 && t('live.lost', { seconds: Math.ceil(droppedMs / 1000) }),
  ];
  return <MosqueRow name={name} icon={icon} tone={tone} status={status.filter(Boolean).join(' · ')} />;
}

/** How a central call is going, or went, in each mosque. */
export default function CallScreen({ route }) {
  const { t } = useTranslation();
  const { broadcastId } = route.params;
  const query = useCall(broadcastId);
  const stop = query.data?.running && (
    <StopCall broadcastId={broadcastId} onStopped={() => query.refetch()} />
  );
  return (
    <Screen testID="call-screen" scroll={false} title={t('central.title')} footer={stop}>
      <QueryState query={query}>
        {({ running, mosques }) => (
          <MosqueList
            mosques={mosques}
            rankOf={rankOf}
            renderRow={(mosque) => <OutcomeRow mosque={mosque} />}
            header={
              <>
                <Text testID="call-summary" role="heading" aria-level={2} variant="title">
                  {t(running ? 'central.sounding' : 'central.sounded', {
                    sounding: mosques.filter(isHeard).length,
                    total: mosques.length,
                  })}
                </Text>
                <Notice error={query.error} />
              </>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
