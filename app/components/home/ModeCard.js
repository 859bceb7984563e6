import { useHubCommand, useHubStatus } from '../../hooks/useHub';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import Card from '../Card';
import Choices from '../Choices';
import Fact from '../Fact';
import Notice from '../Notice';

/** The chosen side is always the hub's own mode: a tap only asks for the other. */
export default function ModeCard() {
  const { t, refusalText } = useTranslation();
  const { mosque } = useMosque();
  const { hub, whyNot } = useHubStatus();
  const setMode = useHubCommand((hubClient, mode) => hubClient.setMode(mode));
  const reason = setMode.isPending ? 'switching_mode' : whyNot('setMode');
  const reasonText = { not_permitted: t('home.mayNotSwitch'), busy: t('home.modeLocked') }[reason];
  const route = hub?.mode === 'radio' && mosque.sound?.speakersInRadioMode ? 'both' : hub?.mode;
  return (
    <Card>
      <Choices
        testID="mode"
        label={t('home.mode')}
        options={[
          { value: 'internet', icon: 'globe', label: t('modes.internet') },
          { value: 'radio', icon: 'radio', label: t('modes.radio') },
        ]}
        value={hub?.online ? hub.mode : null}
        disabled={Boolean(reason)}
        onChange={setMode.mutate}
      />
      <Fact testID="mode-note">
        {reason ? (reasonText ?? refusalText(reason)) : t(`home.modeHelp.${route}`)}
      </Fact>
      <Notice error={setMode.error} />
    </Card>
  );
}
