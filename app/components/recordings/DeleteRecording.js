import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../hooks/useApi';
import { useLibraryUpdate } from '../../hooks/useSaveRecording';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import Dialog from '../Dialog';
import Notice from '../Notice';
import Text from '../Text';
import UserText from '../UserText';

export default function DeleteRecording({ recording, disabled, onDeleted }) {
  const { t } = useTranslation();
  const api = useApi();
  const updateLibrary = useLibraryUpdate();
  const [isAsking, setAsking] = useState(false);
  const remove = useMutation({
    // Already gone is what was asked for.
    mutationFn: () =>
      api.deleteRecording(recording.id).catch((error) => error.code === 'not_found' || Promise.reject(error)),
    async onSuccess() {
      await updateLibrary((recordings) => recordings.filter(({ id }) => id !== recording.id));
      setAsking(false);
      onDeleted();
    },
  });
  const isInUse = remove.error?.code === 'recording_in_use';

  function close() {
    setAsking(false);
    remove.reset();
  }

  return (
    <>
      <Button
        testID="delete-recording"
        kind="warning"
        icon="trash-2"
        label={t('editor.delete')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking && !isInUse}
        title={t('editor.deleteTitle')}
        confirmLabel={t('common.delete')}
        loading={remove.isPending}
        error={remove.error}
        onConfirm={remove.mutate}
        onCancel={close}
      >
        <UserText bold>{recording.title}</UserText>
        <Text>{t('editor.deleteText')}</Text>
      </ConfirmDialog>
      <Dialog visible={isInUse} title={t('editor.inUseTitle')} onDismiss={close}>
        <Notice error={remove.error} />
        <Text>{t('editor.inUseText')}</Text>
        <Button testID="dialog-cancel" kind="outlined" label={t('common.close')} onPress={close} />
      </Dialog>
    </>
  );
}
