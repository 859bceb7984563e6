import { useHubStatus } from '../hooks/useHub';
import { useTranslation } from '../hooks/useTranslation';
import Fact from './Fact';

/** Whether the mosque's saved settings are on the hub's own disk. */
export default function HubCopy() {
  const { t } = useTranslation();
  const { hub } = useHubStatus();
  if (!hub) return null;
  return hub.hasSettings ? (
    <Fact testID="hub-has-settings" icon="check-circle" tone="success">
      {t('schedule.hubHasSettings')}
    </Fact>
  ) : (
    <Fact testID="hub-lacks-settings" icon={hub.online ? 'upload-cloud' : 'cloud-off'} tone="warning">
      {t(hub.online ? 'schedule.hubLacksSettings' : 'schedule.hubAway')}
    </Fact>
  );
}
