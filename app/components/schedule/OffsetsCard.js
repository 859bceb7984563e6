import { useFormikContext } from 'formik';
import { PRAYERS } from '../../../core/records.js';
import { parseNumber } from '../../../core/typed.js';
import { useTranslation } from '../../hooks/useTranslation';
import { formatClock } from '../../utils/format';
import { SIGNED_KEYPAD } from '../../utils/forms';
import Card from '../Card';
import IconButton from '../IconButton';
import Text from '../Text';
import TextField from '../TextField';

const MAX_OFFSET_MIN = 30;

function OffsetField({ prayer, time }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const name = `offsets.${prayer}`;
  const prayerName = t(`prayers.${prayer}`);
  const minutes = Math.round(parseNumber(String(values.offsets[prayer]))) || 0;
  const step = (by, icon, label) => (
    <IconButton
      repeatable
      testID={`${label}-${prayer}`}
      icon={icon}
      label={t(`schedule.${label}`, { prayer: prayerName })}
      disabled={minutes * by >= MAX_OFFSET_MIN}
      onPress={() => setFieldValue(name, minutes + by)}
    />
  );
  return (
    <TextField
      ltr
      selectTextOnFocus
      name={name}
      label={time ? `${prayerName} · ${time}` : prayerName}
      keyboardType={SIGNED_KEYPAD}
      trailing={
        <>
          {step(-1, 'minus', 'earlier')}
          {step(1, 'plus', 'later')}
        </>
      }
    />
  );
}

/** `day` is today under the values in the form, so each label shows where its offset leads. */
export default function OffsetsCard({ day, timezone }) {
  const { t } = useTranslation();
  return (
    <Card title={t('schedule.offsets')}>
      <Text tone="muted">{t('schedule.offsetsHelp')}</Text>
      {PRAYERS.map((prayer) => (
        <OffsetField key={prayer} prayer={prayer} time={day && formatClock(day[prayer], timezone)} />
      ))}
    </Card>
  );
}
