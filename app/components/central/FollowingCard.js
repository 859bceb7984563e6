import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isAdmin } from '../../../core/permissions.js';
import { redeemSchema } from '../../../core/schemas.js';
import { useApi } from '../../hooks/useApi';
import { useLinkChange } from '../../hooks/useCentral';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { CODE_INPUT } from '../../utils/forms';
import Button from '../Button';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import FormDialog from '../FormDialog';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import TextField from '../TextField';

const TERM_ICONS = { sounds: 'volume-2', sees: 'eye', nothingElse: 'lock', youMayEnd: 'stop-circle' };

/** What a centre can do here: read before agreeing, and shown for as long as it holds. */
function Terms() {
  const { t } = useTranslation();
  return Object.entries(TERM_ICONS).map(([term, icon]) => (
    <Row key={term}>
      <Icon name={icon} size={20} tone="accent" />
      <Text style={styles.term}>{t(`central.terms.${term}`)}</Text>
    </Row>
  ));
}

function ConsentDialog({ offer: { code, name }, onClose }) {
  const { t } = useTranslation();
  const follow = useLinkChange((api, mosqueId) => api.followCentre(mosqueId, code));
  return (
    <ConfirmDialog
      visible
      title={t('central.followTitle', { centre: name })}
      confirmLabel={t('central.agree')}
      loading={follow.isPending}
      error={follow.error}
      onConfirm={() => follow.mutate(null, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <Terms />
    </ConfirmDialog>
  );
}

function LeaveDialog({ onClose }) {
  const { t } = useTranslation();
  const leave = useLinkChange((api, mosqueId) => api.leaveCentre(mosqueId));
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('central.leave')}
      text={t('central.leaveHelp')}
      confirmLabel={t('central.leave')}
      loading={leave.isPending}
      error={leave.error}
      onConfirm={() => leave.mutate(null, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

/** The centre that this mosque follows, or the way to follow one. */
export default function FollowingCard() {
  const { t } = useTranslation();
  const api = useApi();
  const isOnline = useOnline();
  const { mosque, member } = useMosque();
  const [dialog, setDialog] = useState(null);
  const [offer, setOffer] = useState(null);
  const { centre } = mosque;
  const action = centre ? 'leave' : 'enterCode';
  const close = () => setDialog(null);

  return (
    <Card title={centre ? t('central.follows', { centre: centre.name }) : t('central.follow')}>
      {centre ? <Terms /> : <Text>{t('central.followHelp')}</Text>}
      <Button
        testID={`centre-${action}`}
        kind={centre ? 'warning' : 'outlined'}
        label={t(`central.${action}`)}
        disabled={!isOnline || !isAdmin(member)}
        onPress={() => setDialog(action)}
      />
      {dialog === 'enterCode' && (
        <FormDialog
          title={t('central.follow')}
          schema={redeemSchema}
          initialValues={{ code: '' }}
          submitLabel={t('central.next')}
          onSubmit={async ({ code }) => setOffer({ code, ...(await api.previewCentre(mosque.id, code)) })}
          onClose={close}
        >
          <TextField name="code" label={t('central.code')} {...CODE_INPUT} />
        </FormDialog>
      )}
      {offer && <ConsentDialog offer={offer} onClose={() => setOffer(null)} />}
      {dialog === 'leave' && <LeaveDialog onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({ term: { flex: 1 } });
