import { useHubStatus } from '../../hooks/useHub';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import Dialog from '../Dialog';
import Fact from '../Fact';
import VolumeControl from './VolumeControl';

/** The volumes of the outputs that the running broadcast sounds on. */
export default function VolumeDialog({ onClose }) {
  const { t, refusalText } = useTranslation();
  const { hub, whyNot } = useHubStatus();
  const broadcast = hub?.online ? hub.broadcast : null;
  return (
    <Dialog visible title={t('sound.volume')} onDismiss={onClose}>
      {broadcast?.outputs.map((output) => (
        <VolumeControl key={output} output={output} />
      ))}
      {!broadcast && <Fact>{refusalText(hub?.online ? 'checking' : whyNot('setVolume'))}</Fact>}
      {broadcast?.audience > 0 && <Fact>{t('sound.onlyHere')}</Fact>}
      <Button testID="dialog-cancel" kind="outlined" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
