import { StyleSheet } from 'react-native';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import { formatWhen } from '../../utils/format';
import Fact from '../Fact';
import Row from '../Row';

const MODE_ICONS = { radio: 'radio', internet: 'globe' };
const STAND_INS = ['simulated', 'file'];

/** Whether the hub is there, which way it sends sound, and which of its hardware is not real. */
export default function HubLine({ hub, isChecking }) {
  const { t } = useTranslation();
  const { mosque } = useMosque();
  if (!hub) return isChecking && <Fact icon="loader">{t('refusals.checking')}</Fact>;
  if (!hub.online) {
    const when = hub.lastSeen && formatWhen(t, hub.lastSeen, mosque.timezone);
    return (
      <Fact testID="hub-state" icon="cloud-off" tone="warning">
        {when ? t('home.hubLastSeen', { when }) : t('home.hubOffline')}
      </Fact>
    );
  }

  const frequency = hub.mode === 'radio' && hub.radioFrequencyMHz;
  const standIns = STAND_INS.flatMap((kind) => {
    const parts = Object.keys(hub.hardware).filter((part) => hub.hardware[part] === kind);
    const names = parts.map((part) => t(`home.part.${part}`)).join(t('common.listSeparator'));
    return names ? t(`home.standIn.${kind}`, { parts: names }) : [];
  });
  return (
    <>
      <Row wrap style={styles.spread}>
        <Fact testID="hub-state" icon="check-circle" tone="success">
          {t('home.hubOnline')}
        </Fact>
        <Fact testID="hub-mode" icon={MODE_ICONS[hub.mode]}>
          {frequency ? t('home.radioAt', { frequency }) : t(`modes.${hub.mode}`)}
        </Fact>
      </Row>
      {standIns.length > 0 && (
        <Fact testID="simulated" icon="tool" tone="warning">
          {standIns.join(' ')}
        </Fact>
      )}
    </>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between', rowGap: 0 } });
