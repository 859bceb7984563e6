import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation';
import { adhanSkipChosen } from '../../redux/liveSlice';
import { stopLive } from '../../utils/live/liveSession';
import Button from '../Button';
import Dialog from '../Dialog';
import Text from '../Text';

/** Stops at once, unless an adhan is waiting that the speaker has not decided about. */
export default function StopButton() {
  const { t } = useTranslation();
  const store = useStore();
  const { phase, status, skippedPrayer } = useSelector((state) => state.live);
  const [isAsking, setIsAsking] = useState(false);
  const { waitingAdhan } = status;
  const adhanWouldFollow = phase === 'onAir' && waitingAdhan !== null && waitingAdhan !== skippedPrayer;
  const isStarting = phase === 'asking' || phase === 'connecting';

  function stopSkipping(prayer) {
    store.dispatch(adhanSkipChosen(prayer));
    setIsAsking(false);
    stopLive(store);
  }

  return (
    <>
      <Button
        testID="live-stop"
        large
        kind={isStarting ? 'outlined' : 'onAir'}
        icon={isStarting ? 'x' : 'stop-circle'}
        label={t(isStarting ? 'common.cancel' : 'live.stop')}
        loading={phase === 'stopping'}
        onPress={() => (adhanWouldFollow ? setIsAsking(true) : stopLive(store))}
        style={styles.stop}
      />
      {isAsking && adhanWouldFollow && (
        <Dialog
          visible
          title={t('live.adhan.waiting', { prayer: t(`prayers.${waitingAdhan}`) })}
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

const styles = StyleSheet.create({ stop: { minHeight: 96 } });
