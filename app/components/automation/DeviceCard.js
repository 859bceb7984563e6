import { useMemo } from 'react';
import { addDays, computeDays, mosqueDate } from '../../../core/prayerTimes.js';
import { nextRuleEvent, ruleWindows } from '../../../core/ruleWindows.js';
import { useDeviceSwitch } from '../../hooks/useDevices';
import { useHubStatus } from '../../hooks/useHub';
import { useMosque } from '../../hooks/useMosque';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatWhen } from '../../utils/format';
import Button from '../Button';
import Card from '../Card';
import CheckRow from '../CheckRow';
import DraftNotice from '../DraftNotice';
import Fact from '../Fact';
import Notice from '../Notice';

/** `isOn` is null unless the hub has these rules and has reported the relay. Only then is a switching promised. */
function NextSwitching({ rules, isOn }) {
  const { t } = useTranslation();
  const { mosque } = useMosque();
  const nowMs = useNow(60_000);
  const today = mosqueDate(mosque.timezone, nowMs);
  const windows = useMemo(
    () => ruleWindows(computeDays(mosque, addDays(today, -1), 4), rules),
    [mosque, rules, today],
  );
  const next = nextRuleEvent(windows, nowMs);
  // A device that was switched by hand may already be as the next event wants it.
  const event = next?.on === isOn ? nextRuleEvent(windows, next.atMs) : next;
  const wording = isOn === null ? 'automation.ruled' : 'automation.next';
  const idleText = rules.some(({ enabled }) => enabled) ? 'automation.needsTimes' : 'automation.noRules';
  const when = event && formatWhen(t, event.atMs, mosque.timezone, nowMs);
  return <Fact icon="clock">{event ? t(wording + (event.on ? 'On' : 'Off'), { when }) : t(idleText)}</Fact>;
}

export default function DeviceCard({ device, draft, onEdit }) {
  const { t } = useTranslation();
  const { isOn, isKnown, stateText, isDisabled, isSwitching, error, toggle } = useDeviceSwitch(device);
  const { hub } = useHubStatus();
  const isHeldOn = device.isAmplifier && hub?.broadcastState !== 'idle';
  const followsRules = isKnown && hub.hasSettings && hub.clockTrusted && !isHeldOn;
  const channel = t('automation.channelNumber', { channel: device.relayChannel });
  return (
    <Card testID={`device-${device.relayChannel}`}>
      <CheckRow
        role="switch"
        testID={`switch-${device.relayChannel}`}
        label={device.name}
        hint={`${channel} · ${stateText}`}
        value={isOn}
        disabled={isDisabled}
        loading={isSwitching}
        onChange={toggle}
      />
      <Notice error={error} />
      <NextSwitching rules={device.rules} isOn={followsRules ? isOn : null} />
      {device.isAmplifier && <Fact icon="speaker">{t('automation.amplifierHint')}</Fact>}
      <DraftNotice draft={draft} record={device} />
      {onEdit && (
        <Button
          testID={`edit-${device.relayChannel}`}
          kind="outlined"
          icon="sliders"
          label={t('automation.edit')}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
