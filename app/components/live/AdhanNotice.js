import { useDispatch, useSelector } from 'react-redux';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import { adhanSkipChosen } from '../../redux/liveSlice';
import { formatClock } from '../../utils/format';
import CheckRow from '../CheckRow';
import Notice from '../Notice';

/** Says that a scheduled adhan will wait for this broadcast, or is waiting now, and offers to skip it. */
export default function AdhanNotice({ adhan: { prayer, atMs, isWaiting } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { mosque } = useMosque();
  const isSkipped = useSelector((state) => state.live.skippedPrayer === prayer);

  const name = t(`prayers.${prayer}`);
  const title = isWaiting
    ? t('live.adhan.waiting', { prayer: name })
    : t('live.adhan.coming', { prayer: name, time: formatClock(atMs, mosque.timezone) });
  const outcome = `${isWaiting ? 'waiting' : 'coming'}${isSkipped ? 'Skipped' : 'Follows'}`;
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
