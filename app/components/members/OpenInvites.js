import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../hooks/useApi';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { formatWhen } from '../../utils/format';
import { QUERY_KEYS, REFRESH_MS } from '../../utils/queryClient';
import Button from '../Button';
import Card from '../Card';
import Notice from '../Notice';
import Row from '../Row';
import Text from '../Text';

export default function OpenInvites() {
  const { t } = useTranslation();
  const api = useApi();
  const isOnline = useOnline();
  const { mosque } = useMosque();
  const { data: invites, refetch } = useQuery({
    queryKey: QUERY_KEYS.invites(mosque.id),
    queryFn: () => api.listInvites(mosque.id),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
  });
  const withdraw = useMutation({
    mutationFn: (id) => api.withdrawInvite(mosque.id, id),
    onSettled: () => refetch(),
  });
  if (!invites?.length) return <Notice error={withdraw.error} />;

  const describe = (perms) =>
    perms.map((permission) => t(`permissions.${permission}`)).join(t('common.listSeparator'));
  return (
    <Card testID="open-invites" title={t('invite.open')}>
      {invites.map(({ id, perms, createdByName, expiresAt }) => (
        <Row key={id} testID="open-invite">
          <View style={styles.words}>
            <Text>{describe(perms) || t('members.listenerOnly')}</Text>
            <Text variant="caption" tone="muted">
              {t('invite.madeBy', { name: createdByName, when: formatWhen(t, expiresAt, mosque.timezone) })}
            </Text>
          </View>
          <Button
            testID="withdraw-invite"
            kind="warning"
            label={t('invite.withdraw')}
            disabled={!isOnline || withdraw.isPending}
            loading={withdraw.isPending && withdraw.variables === id}
            onPress={() => withdraw.mutate(id)}
          />
        </Row>
      ))}
      <Notice error={withdraw.error} />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
