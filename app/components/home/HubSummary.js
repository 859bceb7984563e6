import { useTranslation } from '../../hooks/useTranslation';
import { formatWhen } from '../../utils/format';
import { troublesOf, urgentTrouble } from '../../utils/hubStatus';
import Fact from '../Fact';

const STATE_LOOKS = {
  connecting: { icon: 'loader', tone: 'muted' },
  live: { icon: 'mic', tone: 'onAir' },
  playing: { icon: 'volume-2', tone: 'onAir' },
  error: { icon: 'alert-triangle', tone: 'warning' },
};

function worryOf(t, { clockTrusted, adhanAlerts }) {
  if (clockTrusted === false) return t('home.clockTitle');
  const alert = adhanAlerts.at(-1);
  return alert && t(`home.adhanAlert.${alert.outcome}`, { prayer: t(`prayers.${alert.prayer}`) });
}

/** The hub in one line: offline, its first trouble, or well. `brief` leaves the details to the rest of the screen. */
export default function HubSummary({ hub, timezone, brief }) {
  const { t, refusalText } = useTranslation();
  if (!hub) return null;
  const line = (icon, tone, text) => (
    <Fact testID="hub-state" icon={icon} tone={tone}>
      {text}
    </Fact>
  );

  // A lesser trouble from before the hub went offline must not hide that it has.
  const trouble = urgentTrouble(hub) ?? (hub.online && troublesOf(hub)[0]);
  if (trouble && !brief) return line('alert-triangle', 'warning', refusalText(trouble));
  if (!hub.online) {
    const when = hub.lastSeen && formatWhen(t, hub.lastSeen, timezone);
    return line('cloud-off', 'warning', when ? t('home.hubLastSeen', { when }) : t('home.hubOffline'));
  }
  const worry = worryOf(t, hub);
  if (trouble || worry) return line('alert-triangle', 'warning', brief ? t('home.hubTroubled') : worry);
  if (brief || hub.broadcastState === 'idle') return line('check-circle', 'success', t('home.hubOnline'));
  const { icon, tone } = STATE_LOOKS[hub.broadcastState];
  return line(icon, tone, t(`home.state.${hub.broadcastState}`));
}
