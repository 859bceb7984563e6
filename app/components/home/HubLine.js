import { StyleSheet } from 'react-native';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import Fact from '../Fact';
import Row from '../Row';
import HubSummary from './HubSummary';

const MODE_ICONS = { radio: 'radio', internet: 'globe' };
const STAND_INS = ['simulated', 'file'];

/** Whether the hub is there, which way it sends sound, and which of its hardware is not real. */
export default function HubLine({ hub, isChecking }) {
  const { t } = useTranslation();
  const { mosque } = useMosque();
  if (!hub) return isChecking && <Fact icon="loader">{t('refusals.checking')}</Fact>;
  const summary = <HubSummary brief hub={hub} timezone={mosque.timezone} />;
  if (!hub.online) return summary;

  const frequency = hub.mode === 'radio' && hub.radioFrequencyMHz;
  const standIns = STAND_INS.flatMap((kind) => {
    const parts = Object.keys(hub.hardware).filter((part) => hub.hardware[part] === kind);
    const names = parts.map((part) => t(`home.part.${part}`)).join(t('common.listSeparator'));
    return names ? t(`home.standIn.${kind}`, { parts: names }) : [];
  });
  return (
    <>
      <Row wrap style={styles.spread}>
        {summary}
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
