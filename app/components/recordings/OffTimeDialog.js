import { useMosque } from '../../hooks/useMosque';
import { usePrayerTimes } from '../../hooks/usePrayerTimes';
import { useTranslation } from '../../hooks/useTranslation';
import { formatWhen } from '../../utils/format';
import ConfirmDialog from '../ConfirmDialog';
import Notice from '../Notice';

/** The question before an adhan is played when it is not time for one. */
export default function OffTimeDialog({ onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { mosque } = useMosque();
  const { next } = usePrayerTimes(mosque);
  const words = next && {
    prayer: t(`prayers.${next.prayer}`),
    when: formatWhen(t, next.atMs, mosque.timezone),
  };
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('library.offTimeTitle')}
      text={t('library.offTimeText')}
      confirmLabel={t('library.playAnyway')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {words && <Notice tone="info" icon="clock" text={t('library.nextPrayer', words)} />}
    </ConfirmDialog>
  );
}
