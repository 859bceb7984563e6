import { useFormikContext } from 'formik';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import Card from '../Card';
import CheckRow from '../CheckRow';
import Divider from '../Divider';
import Row from '../Row';
import Text from '../Text';
import TextField from '../TextField';

export default function RulesCard() {
  const { t } = useTranslation();
  const { values, errors, setFieldValue } = useFormikContext();
  return (
    <Card title={t('automation.rules')}>
      <Text tone="muted">{t('automation.rulesHelp')}</Text>
      {values.rules.map(({ prayer, enabled }, index) => (
        <Fragment key={prayer}>
          <Divider />
          <CheckRow
            role="switch"
            testID={`rule-${prayer}`}
            label={t(`prayers.${prayer}`)}
            value={enabled}
            onChange={(isOn) => setFieldValue(`rules.${index}.enabled`, isOn)}
          />
          {(enabled || Boolean(errors.rules?.[index])) && (
            <Row style={styles.pair}>
              {['onBeforeMin', 'offAfterMin'].map((field) => (
                <TextField
                  ltr
                  selectTextOnFocus
                  key={field}
                  name={`rules.${index}.${field}`}
                  label={t(`automation.${field}`)}
                  inputMode="numeric"
                  style={styles.half}
                />
              ))}
            </Row>
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
