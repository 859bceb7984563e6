import { useState } from 'react';
import MosqueList, { FollowerRow } from '../components/central/MosqueList';
import StartCall from '../components/central/StartCall';
import CheckRow from '../components/CheckRow';
import Choices from '../components/Choices';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import { QueryState } from '../components/States';
import Text from '../components/Text';
import UserText from '../components/UserText';
import { audienceOf, useFollowers } from '../hooks/useCentral';
import { useMosque } from '../hooks/useMosque';
import { useRecordings } from '../hooks/useRecordings';
import { useTranslation } from '../hooks/useTranslation';

const SCOPES = ['here', 'all', 'chosen'];
const NOBODY = [];
/** A hub that comes or goes must not move a tick box under the finger. */
const unranked = () => 0;

/** Where Go Live and Play lead at a centre. Each visit starts from this mosque alone, so no town is called by habit. */
export default function AudienceScreen({ route }) {
  const { t } = useTranslation();
  const { mosque } = useMosque();
  const { recordingId, errorAt } = route.params ?? {};
  const recording = useRecordings().data?.find(({ id }) => id === recordingId);
  const query = useFollowers();
  const [scope, setScope] = useState('here');
  const [chosenIds, setChosenIds] = useState(NOBODY);

  const followers = (scope !== 'here' && query.data) || NOBODY;
  const to = { all: 'all', chosen: chosenIds }[scope];
  const audience = audienceOf(followers, to);
  const onlineCount = audience.filter(({ online }) => online).length;
  const choose = (id, isChosen) =>
    setChosenIds((ids) => (isChosen ? [...ids, id] : ids.filter((other) => other !== id)));

  const renderRow = (follower) =>
    scope === 'all' ? (
      <FollowerRow follower={follower} />
    ) : (
      <CheckRow
        testID="choose-mosque"
        label={follower.name}
        hint={t(follower.online ? 'home.hubOnline' : 'home.hubOffline')}
        value={chosenIds.includes(follower.id)}
        onChange={(isChosen) => choose(follower.id, isChosen)}
      />
    );

  const reach = () =>
    audience.length === 0 ? (
      <Text tone="muted">{t('central.chooseHelp')}</Text>
    ) : (
      <Text testID="reach" tone={onlineCount < audience.length ? 'warning' : 'success'}>
        {t('central.reach', { online: onlineCount, total: audience.length })}
      </Text>
    );

  return (
    <Screen
      testID="audience-screen"
      scroll={false}
      title={t('central.whoHears')}
      footer={
        <StartCall
          to={to}
          count={onlineCount + 1}
          recording={recording}
          errorAt={errorAt}
          disabled={Boolean(to && audience.length === 0) || Boolean(recordingId && !recording)}
        />
      }
    >
      <MosqueList
        mosques={followers}
        rankOf={scope === 'chosen' ? unranked : undefined}
        renderRow={renderRow}
        header={
          <>
            {recording && <UserText variant="heading">{recording.title}</UserText>}
            <Choices
              hideLabel
              testID="audience"
              label={t('central.whoHears')}
              options={SCOPES.map((value) => ({ value, label: t(`central.scopes.${value}`) }))}
              value={scope}
              onChange={setScope}
            />
            {to ? (
              <QueryState query={query}>{reach}</QueryState>
            ) : (
              <Notice tone="info" icon="home" text={t('central.hereHelp', { mosque: mosque.name })} />
            )}
          </>
        }
      />
    </Screen>
  );
}
