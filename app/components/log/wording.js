import { REFUSALS } from '../../../core/refusal.js';
import { formatDuration } from '../../utils/format';

const ICONS = {
  live_start: 'mic',
  live_stop: 'mic-off',
  play: 'volume-2',
  mode_change: 'radio',
  device_on: 'power',
  device_off: 'power',
  rule_fire: 'zap',
};

/** A cause that needs details of its own, or that only a newer hub knows, cannot be said from its code. */
const canSay = (cause) => Object.hasOwn(REFUSALS, cause) && !REFUSALS[cause][1].includes('%{');

function actionText(t, { action, facts }) {
  if (facts.continuable) return t('log.broken');
  if (facts.note === 'continued') return t('log.continued');
  if (facts.cause === 'radio_not_unkeyed') return t('log.outputFault.radio');
  if (facts.output && facts.cause) return t(`log.outputFault.${facts.output}`);
  if (action === 'rule_fire' && 'on' in facts) return t(facts.on ? 'log.ruleOn' : 'log.ruleOff');
  if (action !== 'play') return t(`log.actions.${action}`, { defaultValue: action });
  if (facts.kind === 'test') return t('home.what.test');
  const isAdhan = facts.kind === 'adhan' && facts.prayer;
  return isAdhan ? t('home.what.adhan', { prayer: t(`prayers.${facts.prayer}`) }) : t('log.actions.play');
}

function detailsText(t, { action, facts: { kind, prayer, mode, durationSec, audience } }) {
  const details = [
    audience > 0 && t('log.centralCall', { count: audience + 1 }),
    prayer && kind !== 'adhan' && t('log.forPrayer', { prayer: t(`prayers.${prayer}`) }),
    mode && t(`log.${action === 'mode_change' ? 'toMode' : 'byMode'}.${mode}`, { defaultValue: mode }),
    durationSec > 0 && t('log.lasted', { length: formatDuration(durationSec) }),
  ];
  return details.filter(Boolean).join(' · ');
}

/** Rounded up, so that a small loss does not read as none. */
const soundFigure = (t, name, ms) => ms > 0 && t(`log.sound.${name}`, { seconds: Math.ceil(ms / 10) / 100 });

function linkText(t, { delayMs, concealedMs }) {
  return [soundFigure(t, 'delay', delayMs), soundFigure(t, 'gaps', concealedMs)].filter(Boolean).join(' · ');
}

function remarkText({ t, refusalText }, { action, facts: { note, cause, stoppedByName }, detail }) {
  if (cause === 'called_live') return t('log.calledLive');
  if (stoppedByName) return t('log.stoppedBy', { name: stoppedByName });
  // Stop is how every live broadcast is meant to end, and the action already says "continued".
  const isWorthNoting = note && note !== 'continued' && (action !== 'live_stop' || note === 'renewed');
  const noteText = isWorthNoting && t(`log.notes.${note}`, { defaultValue: note });
  const causeText = cause && (canSay(cause) ? refusalText(cause) : detail);
  return [noteText, causeText].filter(Boolean).join(': ');
}

function whoText(t, { userId, userName, facts: { centreName, speakerName } }) {
  if (centreName)
    return t('central.calledBy', { centre: centreName, name: speakerName ?? t('log.formerMember') });
  return userId ? (userName ?? t('log.formerMember')) : t('log.automation');
}

/** A log entry in the user's language. The hub's English `detail` stands in only where `facts` say nothing. */
export function describeEntry(translator, stored) {
  const { t } = translator;
  const facts = Object.fromEntries(Object.entries(stored.facts ?? {}).filter(([, value]) => value !== null));
  const entry = { ...stored, facts };
  const hasFacts = Object.keys(facts).length > 0;
  // The recording did not play, which is stored as a failure, but the adhan was called.
  const hasFailed = entry.result === 'failed' && facts.cause !== 'called_live';
  return {
    hasFailed,
    icon: facts.continuable ? 'wifi-off' : (ICONS[entry.action] ?? 'activity'),
    action: actionText(t, entry),
    who: whoText(t, entry),
    result: t(hasFailed ? 'log.results.failed' : 'log.results.ok'),
    subject: hasFacts ? (facts.deviceName ?? (facts.kind === 'test' ? null : facts.title)) : entry.detail,
    details: detailsText(t, entry),
    link: linkText(t, facts),
    loss: soundFigure(t, 'lost', facts.droppedMs),
    remark: remarkText(translator, entry),
  };
}
