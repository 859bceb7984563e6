import { useState } from 'react';
import { FlatList } from 'react-native';
import { isAdmin } from '../../core/permissions.js';
import Button from '../components/Button';
import Fact from '../components/Fact';
import InviteDialog from '../components/members/InviteDialog';
import MemberCard from '../components/members/MemberCard';
import OpenInvites from '../components/members/OpenInvites';
import Screen, { SCREEN_CONTENT } from '../components/Screen';
import { EmptyState, QueryState } from '../components/States';
import { useMembers } from '../hooks/useMembers';
import { useMosque } from '../hooks/useMosque';
import { useOnline } from '../hooks/useOnline';
import { useTranslation } from '../hooks/useTranslation';

const renderMember = ({ item }) => <MemberCard target={item} />;

export default function MembersScreen() {
  const { t } = useTranslation();
  const { member } = useMosque();
  const isOnline = useOnline();
  const query = useMembers();
  const [isInviting, setInviting] = useState(false);
  return (
    <Screen
      testID="members-screen"
      scroll={false}
      title={t('sections.Members')}
      footer={
        <Button
          testID="invite"
          icon="user-plus"
          label={t('invite.title')}
          disabled={!isOnline}
          onPress={() => setInviting(true)}
        />
      }
    >
      <QueryState query={query}>
        {(members) => (
          <FlatList
            data={members}
            keyExtractor={({ userId }) => userId}
            renderItem={renderMember}
            initialNumToRender={5}
            contentContainerStyle={SCREEN_CONTENT}
            ListHeaderComponent={isAdmin(member) ? null : <Fact>{t('members.limits')}</Fact>}
            ListFooterComponent={
              <>
                <OpenInvites />
                {members.length === 1 && (
                  <EmptyState icon="users" title={t('members.alone')} text={t('members.aloneHelp')} />
                )}
              </>
            }
          />
        )}
      </QueryState>
      {isInviting && <InviteDialog onClose={() => setInviting(false)} />}
    </Screen>
  );
}
