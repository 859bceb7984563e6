import { useMutation, useQueryClient } from '@tanstack/react-query';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { isAdmin } from '../../../core/permissions.js';
import { Refusal } from '../../../core/refusal.js';
import { mosqueNameSchema, pairingSchema } from '../../../core/schemas.js';
import { searchKey } from '../../../core/typed.js';
import { useApi } from '../../hooks/useApi';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { mosqueChosen, mosqueLeft } from '../../redux/sessionSlice';
import { CODE_INPUT } from '../../utils/forms';
import { QUERY_KEYS, storeRecord } from '../../utils/queryClient';
import ActionRow from '../ActionRow';
import Card from '../Card';
import CheckRow from '../CheckRow';
import FormRow from '../FormRow';
import Notice from '../Notice';
import TextField from '../TextField';
import LeaveMosque from './LeaveMosque';

export default function MosqueSettings({ disabled }) {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const { mosque, member } = useMosque();
  const show = (saved) => storeRecord(queryClient, QUERY_KEYS.mosques, saved);
  const mailAlerts = useMutation({ mutationFn: (isOn) => api.setMailAlerts(mosque.id, isOn).then(show) });

  async function replaceHub({ pairingCode }) {
    await api.replaceHub(mosque.id, pairingCode);
    queryClient.invalidateQueries();
  }

  function forgetMosque() {
    dispatch(mosqueLeft(mosque.id));
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.mosques });
  }

  async function deleteMosque({ name }) {
    if (searchKey(name) !== searchKey(mosque.name)) throw new Refusal('wrong_mosque_name');
    await api.deleteMosque(mosque.id);
    forgetMosque();
  }

  return (
    <Card title={mosque.name}>
      {typeof mosque.mailAlerts === 'boolean' && (
        <CheckRow
          role="switch"
          testID="mail-alerts"
          label={t('settings.mailAlerts')}
          hint={t('settings.mailAlertsHelp')}
          value={mosque.mailAlerts}
          disabled={!isOnline}
          loading={mailAlerts.isPending}
          onChange={mailAlerts.mutate}
        />
      )}
      <Notice error={mailAlerts.error} />
      <View>
        <ActionRow
          testID="switch-mosque"
          icon="repeat"
          label={t('settings.switchMosque')}
          disabled={disabled}
          onPress={() => dispatch(mosqueChosen(null))}
        />
        {isAdmin(member) && (
          <>
            <FormRow
              testID="rename-mosque"
              icon="edit-2"
              label={t('settings.renameMosque')}
              schema={mosqueNameSchema}
              initialValues={{ name: mosque.name }}
              onSubmit={({ name }) => api.renameMosque(mosque.id, name).then(show)}
            >
              <TextField name="name" label={t('picker.name')} />
            </FormRow>
            <FormRow
              testID="replace-hub"
              icon="cpu"
              label={t('settings.replaceHub')}
              text={t('settings.replaceHubHelp')}
              submitLabel={t('settings.replaceHub')}
              doneText={t('settings.hubReplaced')}
              disabled={disabled}
              schema={pairingSchema}
              initialValues={{ pairingCode: '' }}
              onSubmit={replaceHub}
            >
              <TextField name="pairingCode" label={t('picker.pairingCode')} {...CODE_INPUT} />
            </FormRow>
          </>
        )}
        <LeaveMosque disabled={disabled} onLeft={forgetMosque} />
        {isAdmin(member) && (
          <FormRow
            destructive
            testID="delete-mosque"
            icon="trash-2"
            label={t('settings.deleteMosque')}
            text={t('settings.deleteMosqueHelp', { name: mosque.name })}
            disabled={disabled}
            schema={mosqueNameSchema}
            initialValues={{ name: '' }}
            onSubmit={deleteMosque}
          >
            <TextField name="name" label={t('settings.typeName')} />
          </FormRow>
        )}
      </View>
    </Card>
  );
}
