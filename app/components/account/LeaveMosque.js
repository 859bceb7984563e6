import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../hooks/useApi';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import ActionRow from '../ActionRow';
import ConfirmDialog from '../ConfirmDialog';

export default function LeaveMosque({ disabled, onLeft }) {
  const { t } = useTranslation();
  const api = useApi();
  const isOnline = useOnline();
  const { mosque, user } = useMosque();
  const [isAsking, setAsking] = useState(false);
  const leave = useMutation({ mutationFn: () => api.removeMember(mosque.id, user.id), onSuccess: onLeft });

  function close() {
    leave.reset();
    setAsking(false);
  }

  return (
    <>
      <ActionRow
        destructive
        testID="leave-mosque"
        icon="user-minus"
        label={t('settings.leave')}
        disabled={disabled || !isOnline}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('settings.leave')}
        text={t('settings.leaveHelp', { name: mosque.name })}
        confirmLabel={t('settings.leave')}
        loading={leave.isPending}
        error={leave.error}
        onConfirm={leave.mutate}
        onCancel={close}
      />
    </>
  );
}
