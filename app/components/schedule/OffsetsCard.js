import { PRAYERS } from '../../../core/records.js';
import { useTranslation } from '../../hooks/useTranslation';
import { formatClock } from '../../utils/format';
import Card from '../Card';
import StepperField from '../StepperField';
import Text from '../Text';

/** `day` is today under the values in the form, so each label shows where its offset leads. None moves an imported day. */
export default function OffsetsCard({ day, timezone }) {
  const { t } = useTranslation();
  return (
    <Card title={t('schedule.offsets')}>
      <Text tone="muted">{t('schedule.offsetsHelp')}</Text>
      {PRAYERS.map((key) => {
        const prayer = t(`prayers.${key}`);
        return (
          <StepperField
            key={key}
            name={`offsets.${key}`}
            label={day?.source === 'calculation' ? `${prayer} · ${formatClock(day[key], timezone)}` : prayer}
            min={-30}
            max={30}
            lessLabel={t('schedule.earlier', { prayer })}
            moreLabel={t('schedule.later', { prayer })}
          />
        );
      })}
    </Card>
  );
}
