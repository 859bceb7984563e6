import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { editInterrupted, editResumed, selectInterruptedEdit } from '../redux/interruptedEditSlice';
import { findErrors, readDetails, titleFromFileName } from '../utils/recordings/form';
import { useRecordings } from './useRecordings';
import { useSaveRecording } from './useSaveRecording';

const trimOf = (audio) => ({
  trimStartSec: audio?.trimStartSec ?? 0,
  trimEndSec: audio?.trimEndSec ?? audio?.durationSec ?? '',
});

/** An ended sign-in closes the editor unasked, and a new take exists nowhere else. */
function keepIfInterrupted(store, edit) {
  const { hasExpired, user, mosqueId } = store.getState().session;
  if (hasExpired && edit.file) store.dispatch(editInterrupted({ ...edit, userId: user.id, mosqueId }));
}

/** The editor's Formik `form`, with the saved `recording` if there is one, and the new audio `file` if there is one. */
export function useRecordingForm({ recordingId, category = '' }, onSaved) {
  const store = useStore();
  const recordings = useRecordings().data;
  const [resumed] = useState(() => selectInterruptedEdit(store.getState()));
  // As it was when the editor opened: a refresh of the library must not change the form under the user.
  const [recording] = useState(() => resumed?.recording ?? recordings?.find(({ id }) => id === recordingId));
  const [file, setFile] = useState(resumed?.file ?? null);
  const saving = useSaveRecording(recording, onSaved);
  const audio = file ?? recording;

  const form = useFormik({
    initialValues: resumed?.values ?? {
      title: recording?.title ?? '',
      category: recording?.category ?? category,
      ...trimOf(recording),
    },
    validate: (values) => findErrors(values, audio?.durationSec),
    async onSubmit(values) {
      if (audio) saving.save({ details: readDetails(values, audio.durationSec), file });
    },
  });
  const { values, setValues, validateForm } = form;

  function takeFile(chosen) {
    const titleFor = ({ title }) => (title.trim() || !chosen?.name ? title : titleFromFileName(chosen.name));
    const fitted = (typed) => ({ ...typed, title: titleFor(typed), ...trimOf(chosen ?? recording) });
    saving.reset();
    setFile(chosen);
    setValues(fitted, false);
    // A recorder that was still running hands over its take after the editor has closed.
    keepIfInterrupted(store, { recording, file: chosen, values: fitted(values) });
  }

  useEffect(() => {
    validateForm();
  }, [file, validateForm]);

  useEffect(() => {
    if (resumed) store.dispatch(editResumed());
  }, [resumed, store]);

  useEffect(
    () => () => keepIfInterrupted(store, { recording, file, values }),
    [store, recording, file, values],
  );

  // A browser holds a file's bytes for as long as its address stands.
  useEffect(
    () => () => {
      if (file?.blob && !store.getState().session.hasExpired) URL.revokeObjectURL(file.uri);
    },
    [file, store],
  );

  return { form, recording, file, takeFile, saving };
}
