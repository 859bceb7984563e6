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
  if (action === 'play' && facts.kind === 'adhan' && facts.prayer) {
    return t('home.what.adhan', { prayer: t(`prayers.${facts.prayer}`) });
  }
  if (action === 'play' && facts.kind === 'test') return t('home.what.test');
  if (action === 'rule_fire' && 'on' in facts) return t(facts.on ? 'log.ruleOn' : 'log.ruleOff');
  return t(`log.actions.${action}`, { defaultValue: action });
}

function detailTexts(t, { action, facts }) {
  const { kind, title, deviceName, prayer, mode, durationSec } = facts;
  return [
    kind !== 'test' && title,
    deviceName,
    prayer && kind !== 'adhan' && t(`prayers.${prayer}`),
    mode && t(action === 'mode_change' ? `log.toMode.${mode}` : `modes.${mode}`, { defaultValue: mode }),
    durationSec > 0 && formatDuration(durationSec),
  ].filter(Boolean);
}

function remarkText({ t, refusalText }, { facts: { note, cause }, detail }) {
  const noteText = note && t(`log.notes.${note}`, { defaultValue: note });
  const causeText = cause && cause !== 'stopped' && (canSay(cause) ? refusalText(cause) : detail);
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
    details: hasFacts ? detailTexts(t, entry) : [entry.detail].filter(Boolean),
    remark: remarkText(translator, entry),
  };
}
