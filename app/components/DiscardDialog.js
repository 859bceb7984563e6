import { useTranslation } from '../hooks/useTranslation';
import ConfirmDialog from './ConfirmDialog';

export default function DiscardDialog(props) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      destructive
      title={t('common.unsavedTitle')}
      text={t('common.unsavedText')}
      confirmLabel={t('common.discard')}
      {...props}
    />
  );
}
