import { FormikProvider, useFormik } from 'formik';
import { useEffect, useMemo, useState } from 'react';
import isEqual from 'react-fast-compare';
import { hasShortNights, mosqueDate } from '../../../core/prayerTimes.js';
import { settingsSchema } from '../../../core/schemas.js';
import { useDraft } from '../../hooks/useDrafts';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { tryDay } from '../../hooks/usePrayerTimes';
import { useTranslation } from '../../hooks/useTranslation';
import { formatClock } from '../../utils/format';
import { cleanValues } from '../../utils/forms';
import ConfirmDialog from '../ConfirmDialog';
import DraftNotice from '../DraftNotice';
import Fact from '../Fact';
import SaveButton from '../SaveButton';
import Screen from '../Screen';
import TimetableCard from '../timetable/TimetableCard';
import AutoPlayCard from './AutoPlayCard';
import CalculationCard, { ShortNightRules } from './CalculationCard';
import LocationCard from './LocationCard';
import OffsetsCard from './OffsetsCard';
import TodayCard from './TodayCard';
import UnsavedReminder from './UnsavedReminder';
import ZoneWarning from './ZoneWarning';

const PREVIEWED_FIELDS = settingsSchema.omit(['schedule']);

/** The typed settings with today's { day } or { refusal }; empty while a field cannot be read. */
function previewOf(values, timetable) {
  let settings;
  try {
    settings = { ...cleanValues(PREVIEWED_FIELDS, values), schedule: values.schedule, timetable };
  } catch {
    return {};
  }
  return { settings, ...tryDay(settings, mosqueDate(settings.timezone, Date.now())) };
}

/** No mosque has Dhuhr outside these hours of its own clock: the zone is wrong, or the longitude lost its sign. */
const DHUHR_HOURS = { from: '10:00', to: '16:00' };

function validateZone(values) {
  const { day, refusal } = previewOf(values);
  const dhuhr = day && formatClock(day.dhuhr, values.timezone);
  const isFar = day
    ? dhuhr < DHUHR_HOURS.from || dhuhr > DHUHR_HOURS.to
    : refusal?.code === 'zone_far_from_location';
  return isFar ? { timezone: 'zone_does_not_fit' } : {};
}

export default function ScheduleForm() {
  const { t } = useTranslation();
  const { mosque } = useMosque();
  const isOnline = useOnline();
  const { draft, keep, formValues } = useDraft('settings', mosque.id);
  const [isAskingRule, setAskingRule] = useState(false);
  const [lastSent, setLastSent] = useState(null);
  const current = formValues(mosque);
  const form = useFormik({
    initialValues: useState(current)[0],
    validationSchema: settingsSchema,
    validate: validateZone,
    onSubmit() {
      if (hasShortNights(preview.settings) && !hasShortNights(form.initialValues)) setAskingRule(true);
      else save();
    },
  });
  const { values, initialValues, dirty, resetForm } = form;
  const preview = useMemo(() => previewOf(values, mosque.timetable), [values, mosque.timetable]);

  // Follows the server and the draft, but never while that would throw away what is being typed.
  useEffect(() => {
    if (!dirty && !isEqual(current, initialValues)) resetForm({ values: current });
  });

  function save() {
    const clean = cleanValues(settingsSchema, values);
    // A volume or a wait that was left empty keeps its value.
    const schedule = clean.schedule.map((row, index) => ({ ...initialValues.schedule[index], ...row }));
    const edited = { ...clean, schedule };
    keep(initialValues, edited);
    resetForm({ values: edited });
    setAskingRule(false);
    setLastSent(edited);
  }

  const isSaved = !draft && isEqual({ ...lastSent, revision: current.revision }, current);
  const isSending = Boolean(draft && !draft.refusal && isOnline);
  const hasPlace = initialValues.lat !== null;
  const isPlaceEdited = ['lat', 'lng', 'timezone'].some((field) => values[field] !== initialValues[field]);
  const zoneWarning = <ZoneWarning settings={preview.settings} />;
  const placeCards = (
    <>
      <LocationCard>{!isPlaceEdited && zoneWarning}</LocationCard>
      <CalculationCard hasShortNights={hasShortNights(preview.settings)} />
    </>
  );
  const footer = (
    <>
      {isPlaceEdited && zoneWarning}
      {!dirty && <DraftNotice draft={draft} record={mosque} />}
      {!dirty && isSaved && (
        <Fact testID="saved" icon="check-circle" tone="success">
          {t('schedule.saved')}
        </Fact>
      )}
      {(dirty || !draft || isSending) && <SaveButton disabled={!dirty} loading={isSending && !dirty} />}
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen testID="schedule-screen" title={t('sections.Schedule')} footer={footer}>
        <TodayCard
          settings={preview.settings ?? mosque}
          isPreview={Boolean(preview.settings && (dirty || draft))}
        />
        {!hasPlace && placeCards}
        <AutoPlayCard />
        <OffsetsCard day={preview.day} timezone={values.timezone} />
        <TimetableCard friday={preview.settings?.friday} />
        {hasPlace && placeCards}
        <UnsavedReminder />
        <ConfirmDialog
          visible={isAskingRule}
          title={t('schedule.shortNights')}
          text={t('schedule.shortNightsHelp')}
          confirmLabel={t('common.save')}
          onConfirm={save}
          onCancel={() => setAskingRule(false)}
        >
          <ShortNightRules
            value={values.highLatitudeRule}
            onChange={(rule) => form.setFieldValue('highLatitudeRule', rule)}
          />
        </ConfirmDialog>
      </Screen>
    </FormikProvider>
  );
}
