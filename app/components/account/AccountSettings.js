import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { accountNameSchema, deleteAccountSchema, passwordChangeSchema } from '../../../core/schemas.js';
import { useApi } from '../../hooks/useApi';
import { useSignOut } from '../../hooks/useSignOut';
import { useTranslation } from '../../hooks/useTranslation';
import { signedOut, userChanged } from '../../redux/sessionSlice';
import ActionRow from '../ActionRow';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import FormRow from '../FormRow';
import Text from '../Text';
import TextField from '../TextField';

export default function AccountSettings({ disabled }) {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useDispatch();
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
      <View>
        <FormRow
          testID="rename-account"
          icon="edit-2"
          label={t('settings.renameAccount')}
          schema={accountNameSchema}
          initialValues={{ displayName: user.displayName }}
          onSubmit={async ({ displayName }) => dispatch(userChanged(await api.renameAccount(displayName)))}
        >
          <TextField name="displayName" label={t('account.name')} autoComplete="name" />
        </FormRow>
        <FormRow
          testID="change-password"
          icon="key"
          label={t('settings.changePassword')}
          text={t('settings.changePasswordHelp')}
          doneText={t('settings.passwordChanged')}
          schema={passwordChangeSchema}
          initialValues={{ currentPassword: '', password: '' }}
          onSubmit={api.changePassword}
        >
          <TextField
            secret
            name="currentPassword"
            label={t('settings.currentPassword')}
            autoComplete="current-password"
          />
          <TextField
            secret
            name="password"
            label={t('reset.password')}
            hint={t('account.passwordHint')}
            autoComplete="new-password"
          />
        </FormRow>
        <ActionRow
          testID="sign-out"
          icon="log-out"
          label={t('settings.signOut')}
          disabled={disabled}
          onPress={hasDrafts ? () => setAsking(true) : signOut}
        />
        <FormRow
          destructive
          testID="delete-account"
          icon="trash-2"
          label={t('settings.deleteAccount')}
          text={t('settings.deleteAccountHelp')}
          disabled={disabled}
          schema={deleteAccountSchema}
          initialValues={{ password: '' }}
          onSubmit={({ password }) => api.deleteAccount(password).then(() => dispatch(signedOut()))}
        >
          <TextField secret name="password" label={t('account.password')} autoComplete="current-password" />
        </FormRow>
      </View>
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
