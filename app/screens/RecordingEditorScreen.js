import { FormikProvider } from 'formik';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { CATEGORIES } from '../../core/records.js';
import Button from '../components/Button';
import Card from '../components/Card';
import Choices from '../components/Choices';
import Dialog from '../components/Dialog';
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
import { useRecordingForm } from '../hooks/useRecordingForm';
import { useTranslation } from '../hooks/useTranslation';
import { selectIsLiveHere } from '../redux/liveSlice';

/** Edits the recording `recordingId` of the route's params, or adds one, in `category` if that is given. */
export default function RecordingEditorScreen({ navigation, route }) {
  const { t, refusalText } = useTranslation();
  const { can } = useMosque();
  const isOnline = useOnline();
  const isLiveHere = useSelector(selectIsLiveHere);
  const [isDone, setDone] = useState(false);
  const [isSilent, setSilent] = useState(false);
  const { form, recording, file, takeFile, saving } = useRecordingForm(route.params ?? {}, (saved) =>
    saved.isSilent ? setSilent(true) : setDone(true),
  );
  const recorder = useRecorder(takeFile);
  const audio = file ?? recording;

  // The Start handle rests where a swipe back begins.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  // After the render that lifts the guard against leaving.
  useEffect(() => {
    if (isDone && navigation.isFocused()) navigation.goBack();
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
        <Dialog visible={isSilent && !isDone} title={t('editor.silentTitle')} onDismiss={() => setDone(true)}>
          <Notice text={t('editor.silentText')} />
          <Button testID="dialog-cancel" label={t('common.close')} onPress={() => setDone(true)} />
        </Dialog>
        <LeaveGuard when={!isDone && !isSilent && (form.dirty || Boolean(file) || isRecording)} />
      </Screen>
    </FormikProvider>
  );
}
