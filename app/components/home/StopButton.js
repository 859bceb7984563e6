import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

/** Stops the broadcast that is shown, and no later one. Cutting off another speaker asks first. */
export default function StopButton({ hub, userId, isStopping, onStop }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { broadcast } = hub;
  const isAnotherSpeaker = broadcast.kind === 'live' && broadcast.userId !== userId;

  function stop() {
    setAsking(false);
    onStop({ broadcastId: broadcast.id });
  }

  return (
    <>
      <Button
        large
        testID="stop"
        kind={hub.broadcastState === 'connecting' ? 'outlined' : 'onRed'}
        icon="stop-circle"
        label={t('home.stop')}
        loading={isStopping || broadcast.ending}
        onPress={isAnotherSpeaker ? () => setAsking(true) : stop}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('home.stopOtherTitle')}
        text={t(broadcast.centreName ? 'central.stopHere' : 'home.stopOtherText', {
          name: broadcast.userName,
        })}
        confirmLabel={t('home.stop')}
        onConfirm={stop}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
