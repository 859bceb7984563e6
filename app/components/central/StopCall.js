import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useHubCommand } from '../../hooks/useHub';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsLiveHere } from '../../redux/liveSlice';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import StopSpeaking from '../live/StopSpeaking';

/** Ends a call everywhere. Followers sound on when the centre's own hub fails, and Home then has no Stop. */
export default function StopCall({ broadcastId, onStopped }) {
  const { t } = useTranslation();
  const isOwn = useSelector((state) => selectIsLiveHere(state) && state.live.broadcastId === broadcastId);
  const stop = useHubCommand((hubClient) => hubClient.stop({ broadcastId }));
  const [isAsking, setAsking] = useState(false);
  if (isOwn) return <StopSpeaking testID="stop-call" />;
  return (
    <>
      <Button
        large
        testID="stop-call"
        kind="onAir"
        icon="stop-circle"
        label={t('home.stop')}
        loading={stop.isSuccess}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking && !stop.isSuccess}
        title={t('central.stopEverywhere')}
        confirmLabel={t('home.stop')}
        loading={stop.isPending}
        error={stop.error}
        onConfirm={() => stop.mutate(null, { onSuccess: onStopped })}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
