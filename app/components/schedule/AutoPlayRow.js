import { getIn, useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import CheckRow from '../CheckRow';
import IconButton from '../IconButton';
import Select from '../Select';
import StepperField from '../StepperField';

function VolumeAndWait({ name, prayer }) {
  const { t } = useTranslation();
  return (
    <>
      <StepperField
        name={`${name}.volume`}
        label={t('schedule.volume')}
        min={10}
        max={100}
        step={10}
        lessLabel={t('schedule.quieter', { prayer })}
        moreLabel={t('schedule.louder', { prayer })}
      />
      <StepperField
        name={`${name}.waitMin`}
        label={t('schedule.wait')}
        hint={t('schedule.waitHint')}
        min={0}
        max={5}
        lessLabel={t('schedule.waitLess', { prayer })}
        moreLabel={t('schedule.waitMore', { prayer })}
      />
    </>
  );
}

/** One prayer's automatic adhan: the form's row `name`. `options` is undefined until the recordings are loaded. */
export default function AutoPlayRow({ name, options, emptyText }) {
  const { t, refusalText } = useTranslation();
  const { values, errors, submitCount, setFieldValue } = useFormikContext();
  const [isExpanded, setExpanded] = useState(false);
  const row = getIn(values, name);
  const faults = getIn(errors, name) ?? {};
  const prayer = t(`prayers.${row.prayer}`);
  const summary = [
    row.volume < 100 && t('schedule.volumeIs', { percent: row.volume }),
    row.waitMin > 0 && t('schedule.waits', { minutes: row.waitMin }),
  ];
  return (
    <>
      <CheckRow
        role="switch"
        testID={`auto-${row.prayer}`}
        label={prayer}
        // While the steppers are open, a line that came and went would move them under the finger.
        hint={row.autoPlay && !isExpanded && summary.filter(Boolean).join(' · ')}
        value={row.autoPlay}
        onChange={(isOn) => setFieldValue(`${name}.autoPlay`, isOn)}
      />
      {row.autoPlay && (
        <Select
          testID={`recording-${row.prayer}`}
          label={t('schedule.recordingFor', { prayer })}
          options={options ?? []}
          emptyText={emptyText}
          placeholder={row.recordingId && !options ? t('schedule.recordingNotLoaded') : undefined}
          value={row.recordingId}
          errorText={submitCount > 0 && faults.recordingId && refusalText(faults.recordingId)}
          onChange={(id) => setFieldValue(`${name}.recordingId`, id)}
          trailing={
            <IconButton
              testID={`options-${row.prayer}`}
              icon={isExpanded ? 'chevron-up' : 'sliders'}
              label={t('schedule.options', { prayer })}
              aria-expanded={isExpanded}
              onPress={() => setExpanded(!isExpanded)}
            />
          }
        />
      )}
      {(row.autoPlay && isExpanded) || faults.volume || faults.waitMin ? (
        <VolumeAndWait name={name} prayer={prayer} />
      ) : null}
    </>
  );
}
