import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useMosque } from '../../hooks/useMosque';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { adhanSkipChosen } from '../../redux/liveSlice';
import { formatClock } from '../../utils/format';
import { comingAdhan } from '../../utils/live/comingAdhan';
import CheckRow from '../CheckRow';
import Notice from '../Notice';

/** Says that a scheduled adhan will wait for this broadcast, or is waiting now, and offers to skip it. */
export default function AdhanNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { mosque } = useMosque();
  const nowMs = useNow(60_000);
  const coming = useMemo(() => comingAdhan(mosque, nowMs), [mosque, nowMs]);
  const waitingPrayer = useSelector((state) => state.live.status.waitingAdhan);
  const skippedPrayer = useSelector((state) => state.live.skippedPrayer);
  const prayer = waitingPrayer ?? coming?.prayer;
  if (!prayer) return null;

  const isSkipped = skippedPrayer === prayer;
  const name = t(`prayers.${prayer}`);
  const title = waitingPrayer
    ? t('live.adhan.waiting', { prayer: name })
    : t('live.adhan.coming', { prayer: name, time: formatClock(coming.atMs, mosque.timezone) });
  const outcome = `${waitingPrayer ? 'waiting' : 'coming'}${isSkipped ? 'Skipped' : 'Follows'}`;
  return (
    <Notice testID="live-adhan" tone="info" icon="clock" title={title} text={t(`live.adhan.${outcome}`)}>
      <CheckRow
        testID="live-skip-adhan"
        label={t('live.adhan.skip')}
        value={isSkipped}
        onChange={(skips) => dispatch(adhanSkipChosen(skips ? prayer : null))}
      />
    </Notice>
  );
}
