import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { newMosqueSchema, redeemSchema } from '../../core/schemas.js';
import Button from '../components/Button';
import Card from '../components/Card';
import FormDialog from '../components/FormDialog';
import HubSummary from '../components/home/HubSummary';
import Icon from '../components/Icon';
import Logo from '../components/Logo';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import { EmptyState, QueryState } from '../components/States';
import Text from '../components/Text';
import TextField from '../components/TextField';
import { useApi } from '../hooks/useApi';
import { useMosques } from '../hooks/useMosque';
import { useOnline } from '../hooks/useOnline';
import { useTranslation } from '../hooks/useTranslation';
import { mosqueChosen, mosqueLeft } from '../redux/sessionSlice';
import { CODE_INPUT } from '../utils/forms';
import { deviceTimezone } from '../utils/place';
import { QUERY_KEYS, storeRecord } from '../utils/queryClient';

function MosqueList({ mosques }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // The list is kept for offline use, and an old state must never pass for the present.
  const isOnline = useOnline();
  const { isFetchedAfterMount } = useMosques();
  if (mosques.length === 0)
    return <EmptyState icon="home" title={t('picker.empty')} text={t('picker.emptyHelp')} />;
  return mosques.map(({ id, name, role, hub, timezone }) => (
    <Card key={id} testID="mosque" onPress={() => dispatch(mosqueChosen(id))} style={styles.mosque}>
      <Logo size={44} color={colors.primary} />
      <View style={styles.words}>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" tone="muted">
          {t(`roles.${role}`)}
        </Text>
        {isOnline && isFetchedAfterMount && <HubSummary hub={hub} timezone={timezone} />}
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Card>
  ));
}

/** The picker opens by itself when the chosen mosque is no longer among the user's. */
function RemovedNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const mosqueId = useSelector((state) => state.session.mosqueId);
  if (!mosqueId) return null;
  return (
    <Notice testID="removed" title={t('picker.removed')} text={t('picker.removedHelp')}>
      <Button kind="text" label={t('common.dismiss')} onPress={() => dispatch(mosqueLeft(mosqueId))} />
    </Notice>
  );
}

export default function MosquePickerScreen({ navigation }) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useMosques();
  const isOnline = useOnline();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const list = (mosque) => storeRecord(queryClient, QUERY_KEYS.mosques, mosque);
  const openSettings = () => navigation.navigate('Settings');

  const footer = (
    <>
      <Button
        testID="add-mosque"
        icon="plus"
        label={t('picker.add')}
        disabled={!isOnline}
        onPress={() => setDialog('add')}
      />
      <Button
        testID="join-mosque"
        kind="outlined"
        icon="user-plus"
        label={t('picker.join')}
        disabled={!isOnline}
        onPress={() => setDialog('join')}
      />
    </>
  );
  return (
    <Screen
      isFirst
      testID="picker-screen"
      title={t('picker.title')}
      action={{
        icon: 'settings',
        label: t('sections.Settings'),
        onPress: openSettings,
        testID: 'open-settings',
      }}
      footer={footer}
    >
      {query.isSuccess && query.isFetchedAfterMount && <RemovedNotice />}
      <QueryState query={query}>{(mosques) => <MosqueList mosques={mosques} />}</QueryState>
      {dialog === 'add' && (
        <FormDialog
          title={t('picker.add')}
          schema={newMosqueSchema}
          initialValues={{ pairingCode: '', name: '', timezone: deviceTimezone() }}
          submitLabel={t('picker.add')}
          onSubmit={(mosque) => api.addMosque(mosque).then(list)}
          onClose={close}
        >
          <TextField
            name="pairingCode"
            label={t('picker.pairingCode')}
            hint={t('picker.pairingHint')}
            {...CODE_INPUT}
          />
          <TextField name="name" label={t('picker.name')} />
        </FormDialog>
      )}
      {dialog === 'join' && (
        <FormDialog
          title={t('picker.join')}
          schema={redeemSchema}
          initialValues={{ code: '' }}
          submitLabel={t('picker.joinConfirm')}
          onSubmit={({ code }) => api.redeemInvite(code).then(list)}
          onClose={close}
        >
          <TextField
            name="code"
            label={t('picker.inviteCode')}
            hint={t('picker.inviteHint')}
            {...CODE_INPUT}
          />
        </FormDialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mosque: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
