import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useCloseWarning } from '../hooks/useCloseWarning';
import { useTranslation } from '../hooks/useTranslation';
import DiscardDialog from './DiscardDialog';

/** While `when` is true, asks before a stack screen is left with unsaved changes. */
export default function LeaveGuard({ when }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  useCloseWarning(when);
  usePreventRemove(when, ({ data }) => setHeldAction(data.action));

  function leave() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }

  return (
    <DiscardDialog
      visible={Boolean(heldAction)}
      cancelLabel={t('common.keepEditing')}
      onConfirm={leave}
      onCancel={() => setHeldAction(null)}
    />
  );
}
