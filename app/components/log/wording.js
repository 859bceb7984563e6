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
  if (action === 'rule_fire' && 'on' in facts) return t(facts.on ? 'log.ruleOn' : 'log.ruleOff');
  if (action !== 'play') return t(`log.actions.${action}`, { defaultValue: action });
  if (facts.kind === 'test') return t('home.what.test');
  const isAdhan = facts.kind === 'adhan' && facts.prayer;
  return isAdhan ? t('home.what.adhan', { prayer: t(`prayers.${facts.prayer}`) }) : t('log.actions.play');
}

function detailsText(t, { action, facts: { kind, prayer, mode, durationSec } }) {
  const details = [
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

function remarkText({ t, refusalText }, { action, facts: { note, cause }, detail }) {
  // Stop is how every live broadcast is meant to end.
  const noteText = note && action !== 'live_stop' && t(`log.notes.${note}`, { defaultValue: note });
  const causeText = cause && (canSay(cause) ? refusalText(cause) : detail);
  return [noteText, causeText].filter(Boolean).join(': ');
}

/** A log entry in the user's language. The hub's English `detail` stands in only where `facts` say nothing. */
export function describeEntry(translator, stored) {
  const { t } = translator;
  const facts = Object.fromEntries(Object.entries(stored.facts ?? {}).filter(([, value]) => value !== null));
  const entry = { ...stored, facts };
  const hasFacts = Object.keys(facts).length > 0;
  return {
    icon: ICONS[entry.action] ?? 'activity',
    action: actionText(t, entry),
    who: entry.userId ? (entry.userName ?? t('log.formerMember')) : t('log.automation'),
    result: t(`log.results.${entry.result}`),
    subject: hasFacts ? (facts.deviceName ?? (facts.kind === 'test' ? null : facts.title)) : entry.detail,
    details: detailsText(t, entry),
    link: linkText(t, facts),
    loss: soundFigure(t, 'lost', facts.droppedMs),
    remark: remarkText(translator, entry),
  };
}
