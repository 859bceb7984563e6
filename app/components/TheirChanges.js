import { View } from 'react-native';
import { PRAYERS } from '../../core/records.js';
import { useRecordings } from '../hooks/useRecordings';
import { useTranslation } from '../hooks/useTranslation';
import { theirChanges } from '../utils/drafts';
import Fact from './Fact';
import Text from './Text';

const CHOICE_WORDS = { calcMethod: 'methods', asrMethod: 'asrMethods', highLatitudeRule: 'rules' };

function labelOf(t, field) {
  const [group, key, rowField] = field.split('.');
  if (group === 'offsets') return t('drafts.fields.offset', { prayer: t(`prayers.${key}`) });
  if (rowField) return t(`drafts.fields.${rowField}`, { prayer: t(`prayers.${PRAYERS[key]}`) });
  return t(`drafts.fields.${field}`);
}

/** What someone else has changed in `record` since the `draft` began, in words. */
export default function TheirChanges({ draft, record }) {
  const { t } = useTranslation();
  const recordings = useRecordings().data;

  function wordsFor(field, value) {
    if (value === null) return t('drafts.values.none');
    if (typeof value === 'boolean') return t(value ? 'drafts.values.on' : 'drafts.values.off');
    if (field.endsWith('recordingId'))
      return recordings?.find(({ id }) => id === value)?.title ?? t('drafts.values.recording');
    return CHOICE_WORDS[field] ? t(`schedule.${CHOICE_WORDS[field]}.${value}`) : value;
  }
  // Isolated, so that a minus sign or a Latin name keeps its order inside Arabic.
  const shown = (field, value) => `\u2068${wordsFor(field, value)}\u2069`;

  return (
    <View testID="their-changes">
      <Text variant="label">{t('drafts.theirChanges')}</Text>
      {theirChanges(draft, record).map(({ field, theirs, mine }) => (
        <Fact key={field} icon="edit-2" tone="plain">
          {`${labelOf(t, field)}: ${shown(field, theirs)}`}
          {mine !== undefined && ` ${t('drafts.yours', { value: shown(field, mine) })}`}
        </Fact>
      ))}
    </View>
  );
}
