import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector, useStore } from 'react-redux';
import { useHubCommand, useHubStatus } from '../../hooks/useHub';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsLiveHere } from '../../redux/liveSlice';
import { standingError } from '../../utils/hubStatus';
import { dismissLive } from '../../utils/live/liveSession';
import Button from '../Button';
import Card from '../Card';
import CallLink from '../central/CallLink';
import Fact from '../Fact';
import StopSpeaking from '../live/StopSpeaking';
import Notice from '../Notice';
import Text from '../Text';
import HubError from './HubError';
import HubLine from './HubLine';
import OnAirPanel from './OnAirPanel';
import StartButtons from './StartButtons';
import StopButton from './StopButton';

const selectEndedHereId = ({ live }) => (live.phase === 'ended' ? live.broadcastId : null);

/** The word for a hub that has no broadcast to show, or null. */
function quietStateOf(hub, isChecking, endedHereId) {
  if (!hub?.online) return isChecking ? 'checking' : 'unknown';
  if (hub.broadcastState === 'error') return hub.error.continuable ? 'broken' : 'error';
  if (!hub.broadcast) return 'idle';
  // This device knows that its broadcast is over before a poll does.
  return hub.broadcast.id === endedHereId ? 'checking' : null;
}

function QuietState({ state }) {
  const { t } = useTranslation();
  const hasFailed = state === 'error' || state === 'broken';
  return (
    <View>
      <Text
        testID="broadcast-state"
        aria-live="polite"
        variant="title"
        tone={hasFailed ? 'warning' : 'plain'}
      >
        {t(`home.state.${state}`)}
      </Text>
      {!hasFailed && <Text tone="muted">{t(`home.stateHelp.${state}`)}</Text>}
    </View>
  );
}

/** The bar under the header gives this device's own state, sooner than a poll could. */
function OwnBroadcast() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StopSpeaking testID="stop" />
      <Button
        testID="back-to-live"
        kind="outlined"
        icon="mic"
        label={t('home.backToLive')}
        onPress={() => navigation.navigate('Live')}
      />
    </>
  );
}

function HubBroadcast() {
  const { colors } = useTheme();
  const { t, refusalText } = useTranslation();
  const store = useStore();
  const { member } = useMosque();
  const { hub, isChecking, receivedAtMs, whyNot } = useHubStatus();
  const quietState = quietStateOf(hub, isChecking, useSelector(selectEndedHereId));
  const command = useHubCommand((hubClient, { name, argument }) => hubClient[name](argument));
  const isPending = (name) => command.isPending && command.variables.name === name;
  // Whoever gives a command has dealt with the end of their last broadcast.
  const send = (name, argument) =>
    command.mutate({ name, argument }, { onSuccess: () => dismissLive(store) });
  const stopReason = whyNot('stop');

  return (
    <>
      {quietState ? (
        <QuietState state={quietState} />
      ) : (
        <>
          <OnAirPanel hub={hub} receivedAtMs={receivedAtMs}>
            {stopReason ? (
              <Fact color={hub.broadcastState === 'connecting' ? undefined : colors.onOnAir}>
                {stopReason === 'not_permitted' ? t('home.mayNotStop') : refusalText(stopReason)}
              </Fact>
            ) : (
              <StopButton
                key={hub.broadcast.id}
                hub={hub}
                userId={member.userId}
                isStopping={isPending('stop')}
                onStop={(options) => send('stop', options)}
              />
            )}
          </OnAirPanel>
          {hub.broadcast.audience > 0 && <CallLink broadcastId={hub.broadcast.id} />}
        </>
      )}
      {standingError(hub) && (
        <HubError error={hub.error}>
          <Button
            testID="acknowledge"
            kind="outlined"
            label={t('home.acknowledge')}
            disabled={Boolean(whyNot('acknowledge'))}
            loading={isPending('acknowledge')}
            onPress={() => send('acknowledge', hub.error.at)}
          />
        </HubError>
      )}
      {command.error?.code !== hub?.error?.code && <Notice error={command.error} />}
      <StartButtons
        hub={hub}
        whyNot={whyNot}
        isTesting={isPending('soundTest')}
        onSoundTest={() => send('soundTest')}
      />
    </>
  );
}

export default function BroadcastCard() {
  const { hub, isChecking } = useHubStatus();
  const isLiveHere = useSelector(selectIsLiveHere);
  return (
    <Card testID="broadcast-card">
      <HubLine hub={hub} isChecking={isChecking} />
      {isLiveHere ? <OwnBroadcast /> : <HubBroadcast />}
    </Card>
  );
}
