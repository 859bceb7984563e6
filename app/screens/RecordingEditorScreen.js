import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { CATEGORIES } from '../../core/records.js';
import Card from '../components/Card';
import Choices from '../components/Choices';
import { FieldError } from '../components/Fact';
import LeaveGuard from '../components/LeaveGuard';
import Notice from '../components/Notice';
import AudioCard from '../components/recordings/AudioCard';
import DeleteRecording from '../components/recordings/DeleteRecording';
import EditorFooter from '../components/recordings/EditorFooter';
import TrimCard from '../components/recordings/TrimCard';
import Screen from '../components/Screen';
import TextField from '../components/TextField';
import { useMosque } from '../hooks/useMosque';
import { useOnline } from '../hooks/useOnline';
import { useRecorder } from '../hooks/useRecorder';
import { useRecordings } from '../hooks/useRecordings';
import { useSaveRecording } from '../hooks/useSaveRecording';
import { useTranslation } from '../hooks/useTranslation';
import { selectIsLiveHere } from '../redux/liveSlice';
import { findErrors, readDetails, titleFromFileName } from '../utils/recordings/form';

const trimOf = (audio) => ({
  trimStartSec: audio?.trimStartSec ?? 0,
  trimEndSec: audio?.trimEndSec ?? audio?.durationSec ?? '',
});

/** Edits the recording `recordingId` of the route's params, or adds one, in `category` if that is given. */
export default function RecordingEditorScreen({ navigation, route }) {
  const { t, refusalText } = useTranslation();
  const { recordingId, category = '' } = route.params ?? {};
  const { can } = useMosque();
  const isOnline = useOnline();
  const isLiveHere = useSelector(selectIsLiveHere);
  const recordings = useRecordings().data;
  // As it was when the editor opened: a refresh of the library must not change the form under the user.
  const [recording] = useState(() => recordings?.find(({ id }) => id === recordingId));
  const [file, setFile] = useState(null);
  const [isDone, setDone] = useState(false);
  const saving = useSaveRecording(recording, () => setDone(true));
  const audio = file ?? recording;
  const durationSec = audio?.durationSec;

  const form = useFormik({
    initialValues: {
      title: recording?.title ?? '',
      category: recording?.category ?? category,
      ...trimOf(recording),
    },
    validate: (values) => findErrors(values, durationSec),
    async onSubmit(values) {
      if (audio) saving.save({ details: readDetails(values, durationSec), file });
    },
  });
  const { setValues, validateForm } = form;

  function takeFile(chosen) {
    saving.reset();
    setFile(chosen);
    const titleFor = ({ title }) => (title.trim() || !chosen?.name ? title : titleFromFileName(chosen.name));
    setValues((values) => ({ ...values, title: titleFor(values), ...trimOf(chosen ?? recording) }), false);
  }
  const recorder = useRecorder(takeFile);

  useEffect(() => {
    validateForm();
  }, [file, validateForm]);

  // A browser holds a file's bytes for as long as its address stands.
  useEffect(() => (file?.blob ? () => URL.revokeObjectURL(file.uri) : undefined), [file]);

  // The Start handle rests where a swipe back begins.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  // After the render that lifts the guard against leaving.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const isRecording = recorder.phase !== 'idle';
  const mayEdit = can('editRecordings');
  const cannotSend = !isOnline || !mayEdit || isRecording;
  const hasTried = form.submitCount > 0;
  return (
    <FormikProvider value={form}>
      <Screen
        testID="recording-editor"
        title={t(recording ? 'editor.editTitle' : 'editor.newTitle')}
        footer={<EditorFooter saving={saving} disabled={cannotSend} />}
      >
        {!mayEdit && <Notice error="not_permitted" />}
        <AudioCard
          recording={recording}
          file={file}
          isMissing={hasTried && !audio}
          isLiveHere={isLiveHere}
          disabled={saving.isPending}
          recorder={recorder}
          onFile={takeFile}
        />
        <Card>
          <TextField name="title" label={t('editor.title')} editable={!saving.isPending} />
          <Choices
            testID="category"
            label={t('editor.category')}
            options={CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
            value={form.values.category}
            disabled={saving.isPending}
            onChange={(value) => form.setFieldValue('category', value)}
          />
          {hasTried && form.errors.category ? (
            <FieldError>{refusalText(form.errors.category)}</FieldError>
          ) : null}
        </Card>
        {audio && !isRecording && <TrimCard recording={recording} file={file} disabled={saving.isPending} />}
        {recording && (
          <DeleteRecording
            recording={recording}
            disabled={cannotSend || saving.isPending}
            onDeleted={() => setDone(true)}
          />
        )}
        <LeaveGuard when={!isDone && (form.dirty || Boolean(file) || isRecording)} />
      </Screen>
    </FormikProvider>
  );
}
