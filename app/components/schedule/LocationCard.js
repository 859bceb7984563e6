import { useMutation } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { parseCoordinatePair } from '../../../core/typed.js';
import { useTranslation } from '../../hooks/useTranslation';
import { SIGNED_KEYPAD } from '../../utils/forms';
import { devicePlace } from '../../utils/place';
import { zoneOptions } from '../../utils/timeZones';
import Button from '../Button';
import Card from '../Card';
import Notice from '../Notice';
import Row from '../Row';
import Select from '../Select';
import TextField from '../TextField';

function CoordinateField({ name }) {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue, setFieldTouched } = useFormikContext();
  const typed = String(values[name] ?? '');

  function takePair(text) {
    const pair = parseCoordinatePair(text);
    if (pair) setValues((old) => ({ ...old, ...pair }));
    return Boolean(pair);
  }

  // A pair that is being typed is split only at the end, or its second number would be cut short.
  function change(text) {
    const isKeystroke = Math.abs(text.length - typed.length) === 1;
    if (isKeystroke || !takePair(text)) setFieldValue(name, text);
  }

  return (
    <TextField
      ltr
      name={name}
      label={t(`schedule.${name}`)}
      keyboardType={SIGNED_KEYPAD}
      onChangeText={change}
      onBlur={() => takePair(typed) || (typed && setFieldTouched(name))}
      style={styles.half}
    />
  );
}

export default function LocationCard({ children }) {
  const { t, refusalText, language } = useTranslation();
  const { values, errors, setValues, setFieldValue } = useFormikContext();
  const zones = useMemo(() => zoneOptions(values.timezone, language), [values.timezone, language]);
  const locate = useMutation({
    mutationFn: devicePlace,
    onSuccess: (place) => place && setValues((old) => ({ ...old, ...place })),
  });
  return (
    <Card title={t('schedule.location')}>
      <Button
        testID="use-location"
        kind="outlined"
        icon="crosshair"
        label={t('schedule.useLocation')}
        loading={locate.isPending}
        onPress={locate.mutate}
      />
      {locate.data === null && <Notice text={t('schedule.locationRefused')} />}
      {locate.isError && <Notice text={t('schedule.locationFailed')} />}
      <Row style={styles.pair}>
        <CoordinateField name="lat" />
        <CoordinateField name="lng" />
      </Row>
      <Select
        testID="timezone"
        label={t('schedule.timezone')}
        searchLabel={t('schedule.timezoneSearch')}
        options={zones}
        value={values.timezone}
        errorText={errors.timezone && refusalText(errors.timezone)}
        onChange={(timezone) => setFieldValue('timezone', timezone)}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
