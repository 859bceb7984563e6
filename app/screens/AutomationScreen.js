import uuid from 'react-native-uuid';
import { RELAY_CHANNELS } from '../../core/records.js';
import DeviceCard from '../components/automation/DeviceCard';
import Button from '../components/Button';
import Card from '../components/Card';
import DraftNotice from '../components/DraftNotice';
import Fact from '../components/Fact';
import HubCopy from '../components/HubCopy';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import { EmptyState, QueryState } from '../components/States';
import { useDevices } from '../hooks/useDevices';
import { useDrafts } from '../hooks/useDrafts';
import { useHubStatus } from '../hooks/useHub';
import { useMosque } from '../hooks/useMosque';
import { useTranslation } from '../hooks/useTranslation';

const BOARD_NOTES = { none: 'refusals.no_relays', simulated: 'automation.simulated' };

export default function AutomationScreen({ navigation }) {
  const { t } = useTranslation();
  const mayEdit = useMosque().can('automation');
  const { hub } = useHubStatus();
  const query = useDevices();
  const devices = query.data ?? [];
  const drafts = useDrafts().filter(({ kind }) => kind === 'device');
  const unsent = drafts.filter((draft) => !devices.some(({ id }) => id === draft.id));
  const count = devices.length + unsent.length;
  const boardNote = hub?.online && BOARD_NOTES[hub.hardware.relays];
  const edit = (deviceId) => navigation.navigate('DeviceEditor', { deviceId });

  const addButton = mayEdit && query.data && count < RELAY_CHANNELS && (
    <Button testID="add-device" icon="plus" label={t('automation.add')} onPress={() => edit(uuid.v4())} />
  );
  return (
    <Screen testID="automation-screen" title={t('sections.Automation')} footer={addButton}>
      {boardNote ? <Notice icon="tool" text={t(boardNote)} /> : null}
      <QueryState query={query}>
        {() =>
          count === 0 && (
            <EmptyState icon="zap" title={t('automation.empty')} text={t('automation.emptyHelp')} />
          )
        }
      </QueryState>
      {devices.map((device) => (
        <DeviceCard
          key={device.id}
          device={device}
          draft={drafts.find(({ id }) => id === device.id)}
          onEdit={mayEdit ? () => edit(device.id) : undefined}
        />
      ))}
      {unsent.map((draft) => (
        <Card key={draft.id} title={draft.values.name}>
          <DraftNotice draft={draft} />
          {mayEdit && (
            <Button
              kind="outlined"
              icon="sliders"
              label={t('automation.edit')}
              onPress={() => edit(draft.id)}
            />
          )}
        </Card>
      ))}
      {devices.length > 0 && drafts.length === 0 && <HubCopy />}
      {!mayEdit && <Fact icon="lock">{t('automation.readOnly')}</Fact>}
      {mayEdit && count > 0 && <Fact>{t('automation.overrideHelp')}</Fact>}
    </Screen>
  );
}
