import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isAdhanTime } from '../../../core/prayerTimes.js';
import { useCallAdhan } from '../../hooks/useCentral';
import { useHubStatus } from '../../hooks/useHub';
import { useGoLive } from '../../hooks/useLiveSession';
import { useMosque } from '../../hooks/useMosque';
import { useNow } from '../../hooks/useNow';
import { usePlayRecording } from '../../hooks/usePlayRecording';
import { useTranslation } from '../../hooks/useTranslation';
import { formatClock, formatDuration } from '../../utils/format';
import { standingError } from '../../utils/hubStatus';
import Button from '../Button';
import CheckRow from '../CheckRow';
import ConfirmDialog from '../ConfirmDialog';
import Fact from '../Fact';
import Notice from '../Notice';
import OffTimeDialog from '../recordings/OffTimeDialog';

/** A voice from the minarets this soon before a prayer is taken for its adhan, marked or not. */
const TAKEN_FOR_ADHAN_MS = 10 * 60_000;

/** Goes live, or plays `recording`, to `to`, in `count` mosques. It asks before an adhan that would be early anywhere. */
export default function StartCall({ to, count, recording, errorAt, disabled }) {
  const { t, refusalText } = useTranslation();
  const navigation = useNavigation();
  const { mosque } = useMosque();
  const { hub, whyNot } = useHubStatus();
  const goLive = useGoLive();
  const playing = usePlayRecording();
  const adhan = useCallAdhan(to);
  const nowMs = useNow();
  const isAdhanRecording = recording?.category === 'adhan';
  const [tick, setTick] = useState(null);
  const [question, setQuestion] = useState(null);

  const earlyMs = adhan ? Math.max(0, adhan.atMs - nowMs) : 0;
  const isNear = earlyMs < TAKEN_FOR_ADHAN_MS;
  const isMarked = tick ?? (isAdhanRecording && isNear);
  const timing =
    adhan &&
    t(earlyMs > 0 ? 'central.lastReaches' : 'central.allReached', {
      prayer: t(`prayers.${adhan.prayer}`),
      time: formatClock(adhan.atMs, mosque.timezone),
      left: formatDuration(Math.ceil(earlyMs / 1000)),
    });
  const isErrorSeen = Boolean(errorAt) && standingError(hub)?.at === errorAt;
  const reason = isErrorSeen ? null : whyNot(recording ? 'play' : 'goLive');

  function start() {
    setQuestion(null);
    const call = { to, skipAdhan: isMarked ? adhan?.prayer : undefined };
    if (recording) return playing.send(recording, call);
    goLive({ ...call, errorAt });
    navigation.replace('Live');
  }

  function askOrStart() {
    if (earlyMs > 0 && (isMarked || isAdhanRecording || isNear)) setQuestion('early');
    else if (isAdhanRecording && !isAdhanTime(mosque, nowMs)) setQuestion('offTime');
    else start();
  }

  return (
    <>
      {adhan && (
        <CheckRow
          testID="mark-adhan"
          label={t('central.mark', { prayer: t(`prayers.${adhan.prayer}`) })}
          hint={timing}
          value={isMarked}
          onChange={setTick}
        />
      )}
      <Notice error={playing.error} />
      {reason && !playing.isPending ? <Fact>{refusalText(reason)}</Fact> : null}
      <Button
        large
        testID="start-call"
        icon={recording ? 'volume-2' : 'mic'}
        label={t(`central.${recording ? 'play' : 'goLive'}${to ? 'In' : 'Here'}`, { count })}
        disabled={disabled || Boolean(reason)}
        loading={playing.isPending}
        onPress={askOrStart}
      />
      <ConfirmDialog
        visible={question === 'early'}
        destructive={earlyMs > 0}
        title={t(earlyMs > 0 ? 'central.earlyTitle' : 'central.onTimeTitle')}
        text={earlyMs > 0 && t('library.offTimeText')}
        confirmLabel={t(earlyMs > 0 ? 'central.startAnyway' : 'central.start')}
        onConfirm={start}
        onCancel={() => setQuestion(null)}
      >
        <Notice tone="info" icon="clock" aria-live="off" text={timing} />
      </ConfirmDialog>
      {question === 'offTime' && <OffTimeDialog onConfirm={start} onCancel={() => setQuestion(null)} />}
    </>
  );
}
