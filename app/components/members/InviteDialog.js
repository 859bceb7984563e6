import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { mayInvite } from '../../../core/permissions.js';
import { RADIUS, SPACE } from '../../constants/layout';
import { useApi } from '../../hooks/useApi';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDate } from '../../utils/format';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import Dialog from '../Dialog';
import Fact from '../Fact';
import Notice from '../Notice';
import Text from '../Text';
import PermissionList from './PermissionList';
import { share, SHARING } from './share';

function InviteCode({ invite, onClose }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { mosque } = useMosque();
  const server = useApi().baseUrl;
  const code = `${invite.code.slice(0, 4)}-${invite.code.slice(4)}`;
  const date = formatDate(t, invite.expiresAt, mosque.timezone);
  const sharing = useMutation({
    mutationFn: async () => share(t('invite.message', { mosque: mosque.name, server, code, date })),
  });
  return (
    // The server keeps only the code's hash, so a stray tap must not close this.
    <Dialog visible title={t('invite.codeTitle')} dismissable={false} onDismiss={onClose}>
      <View style={[styles.plate, { backgroundColor: colors.surfaceVariant }]}>
        <Text testID="invite-code" selectable variant="title" tone="accent" center style={styles.code}>
          {code}
        </Text>
      </View>
      <Text>{t('invite.codeHelp')}</Text>
      <Fact icon="clock">{t('invite.expires', { date })}</Fact>
      {sharing.isSuccess && SHARING.done && <Notice tone="success" text={t(SHARING.done)} />}
      {sharing.isError && <Notice text={t('invite.shareFailed')} />}
      <Button testID="share-invite" icon={SHARING.icon} label={t(SHARING.label)} onPress={sharing.mutate} />
      <Button testID="dialog-cancel" kind="text" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}

export default function InviteDialog({ onClose }) {
  const { t } = useTranslation();
  const api = useApi();
  const { mosqueId, member } = useMosque();
  const [perms, setPerms] = useState([]);
  const invite = useMutation({ mutationFn: () => api.createInvite(mosqueId, perms) });
  if (invite.data) return <InviteCode invite={invite.data} onClose={onClose} />;
  return (
    <ConfirmDialog
      visible
      title={t('invite.title')}
      text={t('invite.help')}
      confirmLabel={t('invite.create')}
      loading={invite.isPending}
      error={invite.error}
      onConfirm={invite.mutate}
      onCancel={onClose}
    >
      <PermissionList
        withHints
        perms={perms}
        allows={(wanted) => !invite.isPending && mayInvite(member, wanted)}
        onChange={setPerms}
      />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  plate: { padding: SPACE.lg, borderRadius: RADIUS.control },
  code: { writingDirection: 'ltr', letterSpacing: 4 },
});
