import { useField } from 'formik';
import { useMemo, useState } from 'react';
import { mosqueDate } from '../../../core/prayerTimes.js';
import { timetableSpan } from '../../../core/timetable.js';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { useRemoveTimetable } from '../../hooks/useTimetable';
import { useTranslation } from '../../hooks/useTranslation';
import { firstMisfit } from '../../utils/jumuah';
import { formatDay, formatSpan } from '../../utils/timetableText';
import Button from '../Button';
import Card from '../Card';
import CheckRow from '../CheckRow';
import ConfirmDialog from '../ConfirmDialog';
import Divider from '../Divider';
import Fact from '../Fact';
import Text from '../Text';
import TextField from '../TextField';
import ImportDialog from './ImportDialog';

function RemoveButton({ disabled }) {
  const { t } = useTranslation();
  const remove = useRemoveTimetable();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        testID="timetable-remove"
        kind="text"
        icon="trash-2"
        label={t('timetable.remove')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('timetable.remove')}
        text={t('timetable.removeHelp')}
        confirmLabel={t('timetable.remove')}
        loading={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

/** Only a warning, since some schools hold Jumu'ah before noon. */
function FridayMisfit({ dhuhr }) {
  const { t } = useTranslation();
  const { mosque } = useMosque();
  const misfit = useMemo(
    () => firstMisfit({ ...mosque, friday: { dhuhr } }, mosqueDate(mosque.timezone, Date.now())),
    [mosque, dhuhr],
  );
  if (!misfit) return null;
  return (
    <Fact testID="friday-misfit" icon="alert-triangle" tone="warning">
      {t(`timetable.misfit.${misfit.kind}`, { date: formatDay(t, misfit.date), time: misfit.time })}
    </Fact>
  );
}

function FridayFields({ dhuhr }) {
  const { t } = useTranslation();
  const [autoPlay, , { setValue }] = useField('friday.autoPlay');
  return (
    <>
      <TextField
        ltr
        name="friday.dhuhr"
        label={t('timetable.fridayTime')}
        hint={t('timetable.fridayTimeHint')}
        keyboardType="numbers-and-punctuation"
      />
      <FridayMisfit dhuhr={dhuhr} />
      <CheckRow
        role="switch"
        testID="friday-silent"
        label={t('timetable.fridaySilent')}
        hint={t('timetable.fridaySilentHint')}
        value={!autoPlay.value}
        onChange={(isSilent) => setValue(!isSilent)}
      />
    </>
  );
}

/** The timetable is saved at once. The Friday fields belong to the Schedule form, which reads them as `friday`. */
export default function TimetableCard({ friday }) {
  const { t, refusalText } = useTranslation();
  const { timetable, lat } = useMosque().mosque;
  const [isImporting, setImporting] = useState(false);
  const obstacle = useOnline() ? lat === null && t('timetable.needsLocation') : refusalText('no_connection');
  return (
    <Card testID="timetable" title={t('timetable.title')}>
      {timetable && <Text testID="timetable-span">{formatSpan(t, timetableSpan(timetable))}</Text>}
      <Text tone="muted">{t(timetable ? 'timetable.inUse' : 'timetable.help')}</Text>
      <Button
        testID="timetable-import"
        kind="outlined"
        icon="upload"
        label={t(timetable ? 'timetable.replace' : 'timetable.import')}
        disabled={Boolean(obstacle)}
        onPress={() => setImporting(true)}
      />
      {timetable && <RemoveButton disabled={Boolean(obstacle)} />}
      {obstacle && <Fact>{obstacle}</Fact>}
      {isImporting && <ImportDialog onClose={() => setImporting(false)} />}
      <Divider />
      <FridayFields dhuhr={friday?.dhuhr} />
    </Card>
  );
}
