import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation';
import { skipAdhan, stopLive } from '../../utils/live/liveSession';
import Button from '../Button';
import Dialog from '../Dialog';
import Text from '../Text';

/** Stops this device's broadcast at once, unless an adhan is waiting that the speaker has not decided about. */
export default function StopSpeaking({ testID }) {
  const { t } = useTranslation();
  const { phase, waitingAdhan, skip } = useSelector((state) => state.live);
  const [isAsking, setIsAsking] = useState(false);
  const isStarting = phase === 'starting' || phase === 'connecting';
  const adhanWouldFollow = !isStarting && waitingAdhan !== null && waitingAdhan !== skip?.prayer;

  function stopSkipping(prayer) {
    setIsAsking(false);
    skipAdhan(prayer);
    stopLive();
  }

  return (
    <>
      <Button
        testID={testID}
        large
        kind={phase === 'onAir' ? 'onAir' : 'outlined'}
        icon={isStarting ? 'x' : 'stop-circle'}
        label={t(isStarting ? 'common.cancel' : 'live.stop')}
        loading={phase === 'stopping'}
        onPress={adhanWouldFollow ? () => setIsAsking(true) : stopLive}
      />
      {isAsking && adhanWouldFollow && (
        <Dialog
          visible
          title={t('live.adhan.waiting.title', { prayer: t(`prayers.${waitingAdhan}`) })}
          onDismiss={() => setIsAsking(false)}
        >
          <Text>{t('live.adhan.question')}</Text>
          <Button
            testID="stop-and-play"
            label={t('live.adhan.stopAndPlay')}
            onPress={() => stopSkipping(null)}
          />
          <Button
            testID="stop-and-skip"
            kind="outlined"
            label={t('live.adhan.stopAndSkip')}
            onPress={() => stopSkipping(waitingAdhan)}
          />
          <Button kind="text" label={t('live.adhan.stay')} onPress={() => setIsAsking(false)} />
        </Dialog>
      )}
    </>
  );
}
