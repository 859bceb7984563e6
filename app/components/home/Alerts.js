import { useNavigation } from '@react-navigation/native';
import { useDrafts } from '../../hooks/useDrafts';
import { useHubStatus } from '../../hooks/useHub';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDate } from '../../utils/format';
import { troublesOf, urgentTrouble } from '../../utils/hubStatus';
import Button from '../Button';
import Notice from '../Notice';

const DRAFT_SECTIONS = { settings: 'Schedule', device: 'Automation' };

function HeldAdhan({ hub: { waitingAdhan, skippedAdhan, awaitingCall } }) {
  const { t } = useTranslation();
  const prayer = waitingAdhan ?? awaitingCall;
  if (!prayer) return null;
  const behindBroadcast = prayer === skippedAdhan ? 'home.adhanSkipped' : 'home.adhanWaiting';
  const text = t(waitingAdhan ? behindBroadcast : 'home.awaitingCall', { prayer: t(`prayers.${prayer}`) });
  return <Notice testID="held-adhan" tone="info" icon="clock" text={text} />;
}

function HubAlerts({ hub }) {
  const { t, refusalText } = useTranslation();
  const { mosque } = useMosque();
  const prayerName = (prayer) => t(`prayers.${prayer}`);
  const unheld = mosque.schedule
    .filter(({ autoPlay, recordingId }) => autoPlay && hub.missingRecordings.includes(recordingId))
    .map(({ prayer }) => prayerName(prayer));
  return (
    <>
      <HeldAdhan hub={hub} />
      {!hub.clockTrusted && <Notice icon="clock" title={t('home.clockTitle')} text={t('home.clockText')} />}
      {unheld.length > 0 && (
        <Notice
          icon="download"
          text={t('home.recordingNotHeld', { prayers: unheld.join(t('common.listSeparator')) })}
        />
      )}
      {hub.adhanAlerts.map(({ date, prayer, outcome, cause }) => (
        <Notice
          key={`${date} ${prayer}`}
          testID="adhan-alert"
          title={t(`home.adhanAlert.${outcome}`, { prayer: prayerName(prayer) })}
          text={[formatDate(t, `${date}T00:00:00Z`, 'UTC'), cause && refusalText(cause)]
            .filter(Boolean)
            .join('\n')}
        />
      ))}
    </>
  );
}

function DraftAlert() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const drafts = useDrafts();
  const refused = drafts.find(({ refusal }) => refusal);
  if (!refused) {
    return (
      drafts.length > 0 && !isOnline && <Notice tone="info" icon="upload-cloud" text={t('drafts.waiting')} />
    );
  }
  return (
    <Notice testID="draft-alert" title={t('drafts.refused')} error={refused.refusal}>
      <Button
        kind="outlined"
        label={t('drafts.review')}
        onPress={() => navigation.navigate(DRAFT_SECTIONS[refused.kind])}
      />
    </Notice>
  );
}

/** The one trouble that cannot wait to be scrolled to. */
export function UrgentAlert() {
  const { refusalText } = useTranslation();
  const trouble = urgentTrouble(useHubStatus().hub);
  return <Notice testID="urgent-trouble" title={trouble && refusalText(trouble)} />;
}

/** What else needs someone's attention, apart from the broadcast itself. */
export default function Alerts() {
  const { hub } = useHubStatus();
  const troubles = troublesOf(hub).filter((trouble) => trouble !== urgentTrouble(hub));
  return (
    <>
      {troubles.map((trouble) => (
        <Notice key={trouble.code} testID="hub-trouble" error={trouble} />
      ))}
      {hub?.online && <HubAlerts hub={hub} />}
      <DraftAlert />
    </>
  );
}
