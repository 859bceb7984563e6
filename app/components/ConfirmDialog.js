import { useTranslation } from '../hooks/useTranslation';
import Button from './Button';
import Dialog from './Dialog';
import Notice from './Notice';
import Text from './Text';

export default function ConfirmDialog({
  visible,
  title,
  text,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Dialog visible={visible} title={title} onDismiss={onCancel}>
      {text ? <Text>{text}</Text> : null}
      {children}
      <Notice error={error} />
      <Button
        testID="dialog-confirm"
        kind={destructive ? 'warning' : 'filled'}
        label={confirmLabel}
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        testID="dialog-cancel"
        kind="text"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </Dialog>
  );
}
