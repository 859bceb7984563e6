import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { isAdmin, mayChangeMember, mayRemoveMember } from '../../../core/permissions.js';
import { SPACE } from '../../constants/layout';
import { useMemberChange } from '../../hooks/useMembers';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import Fact from '../Fact';
import Notice from '../Notice';
import Row from '../Row';
import Text from '../Text';
import UserText from '../UserText';
import PermissionList from './PermissionList';

function Heading({ target, isSelf, isSaving }) {
  const { t } = useTranslation();
  const role = t(`roles.${target.role}`);
  return (
    <View>
      <Row style={styles.heading}>
        <UserText role="heading" aria-level={2} variant="heading" style={styles.name}>
          {target.displayName}
        </UserText>
        {isSaving && <ActivityIndicator size={18} aria-label={t('common.loading')} />}
        <Text testID="role" variant="label" tone="accent">
          {isSelf ? t('members.you', { role }) : role}
        </Text>
      </Row>
      <UserText variant="caption" tone="muted">
        {target.email}
      </UserText>
    </View>
  );
}

function MemberCard({ target }) {
  const { t } = useTranslation();
  const { member } = useMosque();
  const isOnline = useOnline();
  const { send, pending, error, forgetError } = useMemberChange(target);
  /** `{ name, change }`: the `members.ask` key of the open question, and what a yes sends. */
  const [question, setQuestion] = useState(null);
  const isSelf = target.userId === member.userId;
  const isSaving = pending.length > 0;
  const isLocked = !isOnline || isSaving;
  const otherRole = isAdmin(target)
    ? { name: 'demote', change: { role: 'official' } }
    : { name: 'promote', change: { role: 'admin' } };

  function ask(asked) {
    forgetError();
    setQuestion(asked);
  }

  function toggle(permission, isOn) {
    const change = { [isOn ? 'grant' : 'withdraw']: [permission] };
    // Nobody can give themselves back what they have given up.
    if (isSelf) ask({ name: 'giveUp', change });
    else send(change);
  }

  return (
    <Card testID="member" role="group" aria-label={target.displayName}>
      <Heading target={target} isSelf={isSelf} isSaving={isSaving} />
      {isAdmin(target) ? (
        <Fact icon="shield">{t('members.adminHoldsAll')}</Fact>
      ) : (
        <PermissionList
          perms={target.perms}
          repeatable={!isSelf}
          allows={(perms) => isOnline && mayChangeMember(member, target, { ...target, perms })}
          onToggle={toggle}
        />
      )}
      {!isAdmin(target) && target.perms.length === 0 && <Fact icon="eye">{t('members.listenerOnly')}</Fact>}
      {!question && <Notice error={error} />}
      {mayRemoveMember(member, target) && (
        <Row wrap gap={SPACE.sm}>
          {mayChangeMember(member, target, { ...target, ...otherRole.change }) && (
            <Button
              testID={otherRole.name}
              kind="outlined"
              label={t(`members.ask.${otherRole.name}.confirm`)}
              disabled={isLocked}
              onPress={() => ask(otherRole)}
              style={styles.grow}
            />
          )}
          <Button
            testID="remove"
            kind="warning"
            label={t('members.ask.remove.confirm')}
            disabled={isLocked}
            onPress={() => ask({ name: isSelf ? 'leave' : 'remove', change: null })}
            style={styles.grow}
          />
        </Row>
      )}
      {question && (
        <ConfirmDialog
          visible
          destructive={question.name !== 'promote'}
          title={t(`members.ask.${question.name}.title`)}
          confirmLabel={t(`members.ask.${question.name}.confirm`)}
          loading={isSaving}
          error={error}
          onConfirm={() => send(question.change, { onSuccess: () => setQuestion(null) })}
          onCancel={() => ask(null)}
        >
          <UserText bold>{target.displayName}</UserText>
          <Text>{t(`members.ask.${question.name}.text`)}</Text>
        </ConfirmDialog>
      )}
    </Card>
  );
}

export default memo(MemberCard);

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline' },
  name: { flex: 1 },
  grow: { flexGrow: 1, maxWidth: '100%' },
});
