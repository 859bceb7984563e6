import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useIsCaller } from '../../hooks/useCentral';
import { useLiveOpener } from '../../hooks/useLiveSession';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import Fact from '../Fact';
import Row from '../Row';

function useReasonText(reasons) {
  const { t, refusalText } = useTranslation();
  if (reasons.soundTest === 'not_permitted') return t('home.listenerOnly');
  if (reasons.soundTest) return refusalText(reasons.soundTest);
  if (reasons.goLive) return t('home.mayNotGoLive');
  return reasons.play && t('home.mayNotPlay');
}

/** Go Live, Play Recording and the sound test, with the reason for whichever is disabled. */
export default function StartButtons({ hub, whyNot, isTesting, onSoundTest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLive = useLiveOpener();
  const isCaller = useIsCaller();
  const { member } = useMosque();
  const [isAsking, setAsking] = useState(false);
  const reasons = { goLive: whyNot('goLive'), play: whyNot('play'), soundTest: whyNot('soundTest') };
  const reasonText = useReasonText(reasons);
  // The error is on the screen, just above. Another speaker who may yet come back is not cut off in passing.
  const clearsError =
    reasons.goLive === 'unacknowledged_error' &&
    (!hub.error.continuable || hub.error.userId === member.userId);

  function goLive() {
    const errorAt = clearsError ? hub.error.at : undefined;
    if (isCaller) navigation.navigate('Audience', { errorAt });
    else openLive({ errorAt });
  }

  function soundTest() {
    setAsking(false);
    onSoundTest();
  }

  return (
    <>
      <Button
        large
        testID="go-live"
        icon="mic"
        label={t(clearsError ? 'home.acknowledgeAndGoLive' : 'home.goLive')}
        disabled={Boolean(reasons.goLive) && !clearsError}
        onPress={goLive}
      />
      <Row wrap gap={SPACE.sm}>
        <Button
          testID="play-recording"
          kind="outlined"
          icon="play"
          label={t('home.playRecording')}
          disabled={Boolean(reasons.play)}
          onPress={() => navigation.navigate('Recordings')}
          style={styles.grow}
        />
        <Button
          testID="sound-test"
          kind="outlined"
          icon="bell"
          label={t('home.soundTest')}
          disabled={Boolean(reasons.soundTest)}
          loading={isTesting}
          onPress={() => setAsking(true)}
          style={styles.grow}
        />
      </Row>
      {reasonText ? <Fact testID="why-not">{reasonText}</Fact> : null}
      <ConfirmDialog
        visible={isAsking && !reasons.soundTest}
        title={t('home.soundTest')}
        text={t(hub?.mode === 'radio' ? 'home.soundTestRadio' : 'home.soundTestSpeaker')}
        confirmLabel={t('home.soundTestConfirm')}
        onConfirm={soundTest}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, maxWidth: '100%' } });
