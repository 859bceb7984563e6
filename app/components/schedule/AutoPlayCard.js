import { getIn, useFormikContext } from 'formik';
import { Fragment } from 'react';
import { useRecordings } from '../../hooks/useRecordings';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDuration } from '../../utils/format';
import Card from '../Card';
import CheckRow from '../CheckRow';
import Divider from '../Divider';
import Select from '../Select';
import Text from '../Text';

const isAdhan = (recording) => Number(recording.category === 'adhan');

export default function AutoPlayCard() {
  const { t, refusalText } = useTranslation();
  const { values, errors, submitCount, setFieldValue } = useFormikContext();
  const options = [...(useRecordings().data ?? [])]
    .sort((first, second) => isAdhan(second) - isAdhan(first))
    .map(({ id, title, trimStartSec, trimEndSec }) => ({
      value: id,
      label: title,
      hint: formatDuration(trimEndSec - trimStartSec),
    }));

  return (
    <Card title={t('schedule.autoPlay')}>
      <Text tone="muted">{t('schedule.autoPlayHelp')}</Text>
      {values.schedule.map(({ prayer, autoPlay, recordingId }, index) => {
        const row = `schedule.${index}`;
        const error = submitCount > 0 && getIn(errors, `${row}.recordingId`);
        return (
          <Fragment key={prayer}>
            <Divider />
            <CheckRow
              role="switch"
              testID={`auto-${prayer}`}
              label={t(`prayers.${prayer}`)}
              value={autoPlay}
              // A prayer that is switched off lets go of its recording, which can then be deleted.
              onChange={(isOn) => setFieldValue(row, { prayer, autoPlay: isOn, recordingId: null })}
            />
            {autoPlay && (
              <Select
                testID={`recording-${prayer}`}
                label={t('schedule.recordingFor', { prayer: t(`prayers.${prayer}`) })}
                options={options}
                emptyText={t('schedule.noRecordings')}
                value={recordingId}
                errorText={error ? refusalText(error) : undefined}
                onChange={(id) => setFieldValue(`${row}.recordingId`, id)}
              />
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}
