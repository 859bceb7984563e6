import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useApi } from '../../hooks/useApi';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { draftDropped } from '../../redux/draftsSlice';
import { QUERY_KEYS } from '../../utils/queryClient';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

export default function DeleteDevice({ device, onDeleted }) {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { mosqueId } = useMosque();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const remove = useMutation({
    mutationFn: () => api.deleteDevice(mosqueId, device.id),
    onSuccess() {
      setAsking(false);
      onDeleted();
      dispatch(draftDropped(device.id));
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.devices(mosqueId) });
    },
  });
  return (
    <>
      <Button
        testID="delete-device"
        kind="warning"
        icon="trash-2"
        label={t('automation.delete')}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('automation.delete')}
        text={t('automation.deleteHelp', { name: device.name })}
        confirmLabel={t('common.delete')}
        loading={remove.isPending}
        error={remove.error}
        onConfirm={remove.mutate}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
