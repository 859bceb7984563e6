import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isAdmin } from '../../../core/permissions.js';
import { pairingSchema } from '../../../core/schemas.js';
import { useApi } from '../../hooks/useApi';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { mosqueChosen } from '../../redux/sessionSlice';
import { CODE_INPUT } from '../../utils/forms';
import { QUERY_KEYS } from '../../utils/queryClient';
import Button from '../Button';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import FormDialog from '../FormDialog';
import Notice from '../Notice';
import TextField from '../TextField';

export default function MosqueSettings({ disabled }) {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const { mosque, member } = useMosque();
  const [dialog, setDialog] = useState(null);
  const [isHubReplaced, setHubReplaced] = useState(false);
  const leave = useMutation({
    mutationFn: () => api.removeMember(mosque.id, member.userId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.mosques }),
  });

  async function replaceHub({ pairingCode }) {
    await api.replaceHub(mosque.id, pairingCode);
    setHubReplaced(true);
    queryClient.invalidateQueries();
  }

  function close() {
    leave.reset();
    setDialog(null);
  }

  return (
    <Card title={mosque.name}>
      <Button
        testID="switch-mosque"
        kind="outlined"
        icon="repeat"
        label={t('settings.switchMosque')}
        disabled={disabled}
        onPress={() => dispatch(mosqueChosen(null))}
      />
      {isAdmin(member) && (
        <Button
          testID="replace-hub"
          kind="outlined"
          icon="cpu"
          label={t('settings.replaceHub')}
          disabled={disabled || !isOnline}
          onPress={() => setDialog('hub')}
        />
      )}
      {isHubReplaced && <Notice tone="success" text={t('settings.hubReplaced')} />}
      <Button
        testID="leave-mosque"
        kind="text"
        label={t('settings.leave')}
        disabled={disabled || !isOnline}
        onPress={() => setDialog('leave')}
      />
      {dialog === 'hub' && (
        <FormDialog
          title={t('settings.replaceHub')}
          text={t('settings.replaceHubHelp')}
          schema={pairingSchema}
          initialValues={{ pairingCode: '' }}
          submitLabel={t('settings.replaceHub')}
          onSubmit={replaceHub}
          onClose={close}
        >
          <TextField name="pairingCode" label={t('picker.pairingCode')} {...CODE_INPUT} />
        </FormDialog>
      )}
      <ConfirmDialog
        destructive
        visible={dialog === 'leave'}
        title={t('settings.leave')}
        text={t('settings.leaveHelp', { name: mosque.name })}
        confirmLabel={t('settings.leave')}
        loading={leave.isPending}
        error={leave.error}
        onConfirm={leave.mutate}
        onCancel={close}
      />
    </Card>
  );
}
