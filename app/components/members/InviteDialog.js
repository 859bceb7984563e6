import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { mayInvite } from '../../../core/permissions.js';
import { useApi } from '../../hooks/useApi';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import { formatCode, formatDate } from '../../utils/format';
import { QUERY_KEYS } from '../../utils/queryClient';
import CodeDialog from '../CodeDialog';
import ConfirmDialog from '../ConfirmDialog';
import PermissionList, { toggled } from './PermissionList';

function InviteCode({ invite, onClose }) {
  const { t } = useTranslation();
  const { mosque } = useMosque();
  const server = useApi().baseUrl;
  const code = formatCode(invite.code);
  const date = formatDate(t, invite.expiresAt, mosque.timezone);
  return (
    <CodeDialog
      title={t('invite.codeTitle')}
      code={code}
      help={t('invite.codeHelp')}
      expiresText={t('invite.expires', { date })}
      message={t('invite.message', { mosque: mosque.name, server, code, date })}
      onClose={onClose}
    />
  );
}

export default function InviteDialog({ onClose }) {
  const { t } = useTranslation();
  const api = useApi();
  const { mosqueId, member } = useMosque();
  const [perms, setPerms] = useState([]);
  const queryClient = useQueryClient();
  const invite = useMutation({
    mutationFn: () => api.createInvite(mosqueId, perms),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.invites(mosqueId) }),
  });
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
        repeatable
        perms={perms}
        allows={(wanted) => !invite.isPending && mayInvite(member, wanted)}
        onToggle={(permission) => setPerms(toggled(perms, permission))}
      />
    </ConfirmDialog>
  );
}
