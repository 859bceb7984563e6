import { isAdmin } from '../../../core/permissions.js';
import { useLinkChange } from '../../hooks/useCentral';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { formatCode, formatDate } from '../../utils/format';
import Button from '../Button';
import Card from '../Card';
import CodeDialog from '../CodeDialog';
import Fact from '../Fact';
import Notice from '../Notice';
import Text from '../Text';

/** Makes and withdraws the code with which other mosques follow this one. */
export default function FollowCodeCard() {
  const { t } = useTranslation();
  const { mosque, member } = useMosque();
  const isLocked = !useOnline() || !isAdmin(member);
  const create = useLinkChange((api, mosqueId) => api.createFollowCode(mosqueId));
  const withdraw = useLinkChange((api, mosqueId) => api.withdrawFollowCode(mosqueId));
  const expiresAt = create.data?.expiresAt ?? mosque.followCodeExpiresAt;
  const date = expiresAt && formatDate(t, expiresAt, mosque.timezone);
  const code = create.data && formatCode(create.data.code);
  const { followerCount: count } = mosque;
  return (
    <Card title={count > 0 ? t('central.centreOf', { count }) : t('central.lead')}>
      <Text>{t('central.leadHelp')}</Text>
      {date ? <Fact icon="clock">{t('central.codeWorks', { date })}</Fact> : null}
      <Button
        testID="make-follow-code"
        kind="outlined"
        label={t(date ? 'central.replaceCode' : 'central.makeCode')}
        disabled={isLocked}
        loading={create.isPending}
        onPress={create.mutate}
      />
      {date ? (
        <Button
          testID="withdraw-follow-code"
          kind="text"
          label={t('central.withdrawCode')}
          disabled={isLocked}
          loading={withdraw.isPending}
          onPress={withdraw.mutate}
        />
      ) : null}
      <Notice error={create.error ?? withdraw.error} />
      {code && (
        <CodeDialog
          title={t('central.code')}
          code={code}
          help={t('central.codeHelp')}
          expiresText={t('central.codeWorks', { date })}
          message={t('central.codeMessage', { centre: mosque.name, code, date })}
          onClose={create.reset}
        />
      )}
    </Card>
  );
}
