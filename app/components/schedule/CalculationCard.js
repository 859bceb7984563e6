import { useFormikContext } from 'formik';
import { View } from 'react-native';
import { ASR_METHODS, CALC_METHODS, HIGH_LATITUDE_RULES } from '../../../core/records.js';
import { useTranslation } from '../../hooks/useTranslation';
import Card from '../Card';
import CheckRow from '../CheckRow';
import Choices from '../Choices';
import Notice from '../Notice';
import Select from '../Select';
import Text from '../Text';

export function ShortNightRules({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('schedule.shortNights')}>
      {HIGH_LATITUDE_RULES.map((rule) => (
        <CheckRow
          key={rule}
          role="radio"
          testID={`rule-${rule}`}
          label={t(`schedule.rules.${rule}`)}
          hint={t(`schedule.ruleHints.${rule}`)}
          value={rule === value}
          onChange={() => onChange(rule)}
        />
      ))}
    </View>
  );
}

export default function CalculationCard({ hasShortNights }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const bind = (name) => ({
    testID: name,
    value: values[name],
    onChange: (value) => setFieldValue(name, value),
  });
  const options = (list, group) => list.map((value) => ({ value, label: t(`schedule.${group}.${value}`) }));
  return (
    <Card title={t('schedule.calculation')}>
      <Select
        label={t('schedule.method')}
        options={options(CALC_METHODS, 'methods')}
        {...bind('calcMethod')}
      />
      <Choices
        label={t('schedule.asr')}
        options={options(ASR_METHODS, 'asrMethods')}
        {...bind('asrMethod')}
      />
      {values.calcMethod === 'Turkey' && values.asrMethod === 'hanafi' && (
        <Notice tone="info" text={t('schedule.diyanetAsr')} />
      )}
      {hasShortNights && (
        <View>
          <Text variant="label" tone="muted">
            {t('schedule.shortNights')}
          </Text>
          <ShortNightRules {...bind('highLatitudeRule')} />
        </View>
      )}
    </Card>
  );
}
