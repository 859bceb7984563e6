import { OUTPUTS } from '../../../core/commandSchemas.js';
import { useHubStatus } from '../../hooks/useHub';
import { useTranslation } from '../../hooks/useTranslation';
import Card from '../Card';
import Fact from '../Fact';
import Text from '../Text';
import VolumeControl from './VolumeControl';

export default function VolumeCard() {
  const { t } = useTranslation();
  const { hub, whyNot } = useHubStatus();
  if (!hub?.online || !hub.volumes) return null;
  return (
    <Card>
      <Text variant="label" tone="muted">
        {t('sound.volume')}
      </Text>
      {OUTPUTS.filter((output) => hub.hardware[output] !== 'none').map((output) => (
        <VolumeControl key={output} output={output} />
      ))}
      {whyNot('setVolume') && <Fact>{t('sound.mayNotSetVolume')}</Fact>}
    </Card>
  );
}
