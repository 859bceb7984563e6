import { useState } from 'react';
import { PRAYERS } from '../../../core/records.js';
import { useTimetableImport } from '../../hooks/useTimetable';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDay, formatSpan } from '../../utils/timetableText';
import Button from '../Button';
import Dialog from '../Dialog';
import Fact from '../Fact';
import Input from '../Input';
import Notice from '../Notice';
import Select from '../Select';
import Text from '../Text';

function SourceStep({ isReading, onPick, onPaste }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  return (
    <>
      <Text>{t('timetable.sourceHelp')}</Text>
      <Button
        testID="timetable-file"
        kind={hasText ? 'outlined' : 'filled'}
        icon="file"
        label={t('timetable.chooseFile')}
        loading={isReading && !hasText}
        disabled={isReading}
        onPress={onPick}
      />
      <Input
        ltr
        multiline
        testID="timetable-text"
        label={t('timetable.paste')}
        value={text}
        onChangeText={setText}
      />
      {hasText && (
        <Button
          testID="timetable-read"
          label={t('timetable.read')}
          loading={isReading}
          onPress={() => onPaste(text)}
        />
      )}
    </>
  );
}

function Summary({ preview }) {
  const { t } = useTranslation();
  const { prayer, date, minutes } = preview.largestDifference;
  const difference = { prayer: t(`prayers.${prayer}`), date: formatDay(t, date), minutes: Math.abs(minutes) };
  return (
    <>
      <Text bold>{formatSpan(t, preview)}</Text>
      <Fact testID="timetable-difference" icon="compass">
        {minutes === 0
          ? t('timetable.noDifference')
          : t(minutes < 0 ? 'timetable.earlier' : 'timetable.later', difference)}
      </Fact>
      {preview.shiftedDayCount > 0 && (
        <Fact icon="clock" tone="warning">
          {t('timetable.shifted', { days: preview.shiftedDayCount })}
        </Fact>
      )}
    </>
  );
}

function ColumnChoices({ columns, chosen, onChoose }) {
  const { t } = useTranslation();
  const options = columns.map(({ index, heading, firstTime }) => ({
    value: index,
    label: `${firstTime} · ${heading || t('timetable.column', { number: index + 1 })}`,
  }));
  return PRAYERS.map((prayer) => (
    <Select
      key={prayer}
      testID={`column-${prayer}`}
      label={t('timetable.columnFor', { prayer: t(`prayers.${prayer}`) })}
      options={options}
      value={chosen[prayer]}
      onChange={(index) => onChoose(prayer, index)}
    />
  ));
}

export default function ImportDialog({ onClose }) {
  const { t } = useTranslation();
  const { columns, chosen, preview, isReading, error, save, pickFile, readText, chooseColumn } =
    useTimetableImport();
  const footer = (
    <>
      <Notice error={error} />
      {columns && (
        <Button
          testID="timetable-save"
          label={t('timetable.use')}
          disabled={!preview}
          loading={isReading || save.isPending}
          onPress={() => save.mutate(undefined, { onSuccess: onClose })}
        />
      )}
      <Button kind="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog
      visible
      dismissable={false}
      testID="timetable-dialog"
      title={t('timetable.import')}
      footer={footer}
      onDismiss={onClose}
    >
      {preview && <Summary preview={preview} />}
      {columns ? (
        <ColumnChoices columns={columns} chosen={chosen} onChoose={chooseColumn} />
      ) : (
        <SourceStep isReading={isReading} onPick={pickFile} onPaste={readText} />
      )}
    </Dialog>
  );
}
