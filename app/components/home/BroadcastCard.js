import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useHubCommand, useHubStatus } from '../../hooks/useHub';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsLiveHere } from '../../redux/liveSlice';
import { formatWhen } from '../../utils/format';
import Button from '../Button';
import Card from '../Card';
import Fact from '../Fact';
import Notice from '../Notice';
import Text from '../Text';
import HubLine from './HubLine';
import OnAirPanel from './OnAirPanel';
import StartButtons from './StartButtons';
import StopButton from './StopButton';

const DOUBLE_TAP_MS = 700;

/** Go Live moves up to where Stop or Acknowledge was, so it sits out the second half of a double tap. */
function useDoubleTapGuard(tappedAtMs) {
  const [releasedFor, setReleasedFor] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setReleasedFor(tappedAtMs), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tappedAtMs]);
  return tappedAtMs > releasedFor;
}

function QuietState({ state }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text
        testID="broadcast-state"
        aria-live="polite"
        variant="title"
        tone={state === 'error' ? 'warning' : 'plain'}
      >
        {t(`home.state.${state}`)}
      </Text>
      {state !== 'error' && <Text tone="muted">{t(`home.stateHelp.${state}`)}</Text>}
    </View>
  );
}

export default function BroadcastCard() {
  const { colors } = useTheme();
  const { t, refusalText } = useTranslation();
  const { mosque, member } = useMosque();
  const { hub, isChecking, receivedAtMs, whyNot } = useHubStatus();
  const isLiveHere = useSelector(selectIsLiveHere);
  const command = useHubCommand((hubClient, { name, options }) => hubClient[name](options));
  const isHeld = useDoubleTapGuard(command.submittedAt);
  const isPending = (name) => command.isPending && command.variables.name === name;
  const unknownState = isChecking ? 'checking' : 'unknown';
  const state = hub?.online ? hub.broadcastState : unknownState;
  const stopReason = whyNot('stop');

  return (
    <Card testID="broadcast-card">
      <HubLine hub={hub} isChecking={isChecking} />
      {hub?.online && hub.broadcast && state !== 'error' ? (
        <OnAirPanel hub={hub} receivedAtMs={receivedAtMs}>
          {stopReason ? (
            <Fact color={state === 'connecting' ? undefined : colors.onOnAir}>
              {stopReason === 'not_permitted' ? t('home.mayNotStop') : refusalText(stopReason)}
            </Fact>
          ) : null}
          {!stopReason && !isLiveHere && (
            <StopButton
              key={hub.broadcast.id}
              hub={hub}
              userId={member.userId}
              isStopping={isPending('stop')}
              onStop={(options) => command.mutate({ name: 'stop', options })}
            />
          )}
        </OnAirPanel>
      ) : (
        <QuietState state={state} />
      )}
      {state === 'error' && (
        <Notice
          testID="hub-error"
          title={refusalText(hub.error)}
          text={t('home.failedAt', { when: formatWhen(t, hub.error.at, mosque.timezone) })}
        >
          <Button
            testID="acknowledge"
            kind="outlined"
            label={t('home.acknowledge')}
            disabled={Boolean(whyNot('acknowledge'))}
            loading={isPending('acknowledge')}
            onPress={() => command.mutate({ name: 'acknowledge' })}
          />
        </Notice>
      )}
      {command.error?.code !== hub?.error?.code && <Notice error={command.error} />}
      <StartButtons
        mode={hub?.mode}
        whyNot={whyNot}
        isLiveHere={isLiveHere}
        isHeld={isHeld}
        isTesting={isPending('soundTest')}
        onSoundTest={() => command.mutate({ name: 'soundTest' })}
      />
    </Card>
  );
}
