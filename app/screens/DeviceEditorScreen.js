import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { RELAY_CHANNELS } from '../../core/records.js';
import { deviceSchema } from '../../core/schemas.js';
import { parseNumber } from '../../core/typed.js';
import DeleteDevice from '../components/automation/DeleteDevice';
import RulesCard from '../components/automation/RulesCard';
import Card from '../components/Card';
import CheckRow from '../components/CheckRow';
import LeaveGuard from '../components/LeaveGuard';
import SaveButton from '../components/SaveButton';
import Screen from '../components/Screen';
import TextField from '../components/TextField';
import { useDevices } from '../hooks/useDevices';
import { useDraft, useDrafts } from '../hooks/useDrafts';
import { useTranslation } from '../hooks/useTranslation';
import { cleanValues } from '../utils/forms';

const CHANNELS = Array.from({ length: RELAY_CHANNELS }, (_, index) => index + 1);

/** The channels of the other devices, as they will be once their drafts are sent. */
function useTakenChannels(deviceId, devices) {
  const channels = new Map(devices.map(({ id, relayChannel }) => [id, relayChannel]));
  for (const { id, values } of useDrafts()) channels.set(id, values.relayChannel);
  channels.delete(deviceId);
  return [...channels.values()];
}

export default function DeviceEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const devices = useDevices().data ?? [];
  const device = devices.find(({ id }) => id === deviceId);
  const taken = useTakenChannels(deviceId, devices);
  const { keep, formValues } = useDraft('device', deviceId);
  const [isDone, setDone] = useState(false);
  const [initialValues] = useState(() => {
    const relayChannel = CHANNELS.find((channel) => !taken.includes(channel));
    return formValues(device ?? { ...deviceSchema.getDefault(), name: '', relayChannel });
  });
  const form = useFormik({
    initialValues,
    validationSchema: deviceSchema,
    validate: ({ relayChannel }) =>
      taken.includes(parseNumber(String(relayChannel))) ? { relayChannel: 'channel_taken' } : {},
    onSubmit(values) {
      keep(initialValues, cleanValues(deviceSchema, values));
      setDone(true);
    },
  });

  // After the render that lifts the guard against leaving.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <FormikProvider value={form}>
      <Screen
        testID="device-editor"
        title={initialValues.name || t('automation.add')}
        footer={<SaveButton />}
      >
        <Card>
          <TextField name="name" label={t('automation.name')} />
          <TextField
            ltr
            name="relayChannel"
            label={t('automation.channel')}
            hint={t('automation.channelHint')}
            inputMode="numeric"
          />
          <CheckRow
            testID="is-amplifier"
            label={t('automation.amplifier')}
            hint={t('automation.amplifierHint')}
            value={form.values.isAmplifier}
            onChange={(isOn) => form.setFieldValue('isAmplifier', isOn)}
          />
          {(form.values.isAmplifier || Boolean(form.errors.warmUpSec)) && (
            <TextField ltr name="warmUpSec" label={t('automation.warmUp')} inputMode="numeric" />
          )}
        </Card>
        <RulesCard />
        {device && <DeleteDevice device={device} onDeleted={() => setDone(true)} />}
        <LeaveGuard when={form.dirty && !isDone} />
      </Screen>
    </FormikProvider>
  );
}
