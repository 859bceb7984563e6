import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useSignOut } from '../../hooks/useSignOut';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import Text from '../Text';

export default function AccountSettings({ disabled }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const user = useSelector((state) => state.session.user);
  const hasDrafts = useSelector((state) => Object.keys(state.drafts.byId).length > 0);
  const [isAsking, setAsking] = useState(false);
  return (
    <Card title={t('settings.account')}>
      <View>
        <Text bold>{user.displayName}</Text>
        <Text tone="muted">{user.email}</Text>
      </View>
      <Button
        testID="sign-out"
        kind="outlined"
        icon="log-out"
        label={t('settings.signOut')}
        disabled={disabled}
        onPress={hasDrafts ? () => setAsking(true) : signOut}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('settings.signOut')}
        text={t('settings.signOutLosesDrafts')}
        confirmLabel={t('settings.signOut')}
        onConfirm={signOut}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}
