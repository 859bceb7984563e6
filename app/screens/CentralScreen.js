import { useState } from 'react';
import { isAdmin } from '../../core/permissions.js';
import FollowCodeCard from '../components/central/FollowCodeCard';
import FollowingCard from '../components/central/FollowingCard';
import MosqueList, { FollowerRow } from '../components/central/MosqueList';
import ConfirmDialog from '../components/ConfirmDialog';
import Fact from '../components/Fact';
import IconButton from '../components/IconButton';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import { useFollowers, useIsCaller, useLinkChange } from '../hooks/useCentral';
import { useMosque } from '../hooks/useMosque';
import { useTranslation } from '../hooks/useTranslation';

const NOBODY = [];

function RemoveDialog({ follower, onClose }) {
  const { t } = useTranslation();
  const remove = useLinkChange((api, mosqueId) => api.removeFollower(mosqueId, follower.id));
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('central.removeName', follower)}
      text={t('central.removeHelp')}
      confirmLabel={t('central.remove')}
      loading={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate(null, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

/** Links this mosque to a centre, or others to it. It cannot be both. */
export default function CentralScreen() {
  const { t } = useTranslation();
  const { mosque, member } = useMosque();
  const isCaller = useIsCaller();
  const followers = useFollowers({ enabled: isCaller });
  const [removing, setRemoving] = useState(null);
  return (
    <Screen testID="central-screen" scroll={false} title={t('central.title')}>
      <MosqueList
        mosques={(isCaller && followers.data) || NOBODY}
        header={
          <>
            {!isAdmin(member) && <Fact>{t('central.adminsOnly')}</Fact>}
            {mosque.followerCount === 0 && <FollowingCard />}
            {!mosque.centre && <FollowCodeCard />}
            <Notice error={followers.error} />
          </>
        }
        renderRow={(follower) => (
          <FollowerRow follower={follower}>
            {isAdmin(member) && (
              <IconButton
                testID="remove-follower"
                icon="x"
                label={t('central.removeName', follower)}
                onPress={() => setRemoving(follower)}
              />
            )}
          </FollowerRow>
        )}
      />
      {removing && <RemoveDialog follower={removing} onClose={() => setRemoving(null)} />}
    </Screen>
  );
}
