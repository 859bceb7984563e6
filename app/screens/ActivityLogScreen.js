import { useMemo } from 'react';
import { FlatList } from 'react-native';
import Button from '../components/Button';
import Fact from '../components/Fact';
import LogRow from '../components/log/LogRow';
import Notice from '../components/Notice';
import Screen, { SCREEN_CONTENT } from '../components/Screen';
import { EmptyState, QueryState } from '../components/States';
import { useActivityLog } from '../hooks/useActivityLog';
import { useMosque } from '../hooks/useMosque';
import { useTranslation } from '../hooks/useTranslation';
import { formatDate } from '../utils/format';

function NoActivity() {
  const { t } = useTranslation();
  return <EmptyState icon="list" title={t('log.empty')} text={t('log.emptyHelp')} />;
}

function OlderEntries({ query }) {
  const { t } = useTranslation();
  if (query.isFetchNextPageError && !query.isFetchingNextPage) {
    return (
      <Notice error={query.error}>
        <Button kind="outlined" label={t('common.retry')} onPress={query.fetchNextPage} />
      </Notice>
    );
  }
  return (
    <Button
      testID="older"
      kind="text"
      label={t('log.older')}
      loading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

export default function ActivityLogScreen() {
  const { t } = useTranslation();
  const { timezone } = useMosque().mosque;
  const { query, refresh } = useActivityLog();
  const entries = useMemo(() => query.data?.pages.flatMap((page) => page.entries), [query.data]);
  const dayOf = (entry) => entry && formatDate(t, entry.at, timezone);

  function renderEntry({ item, index }) {
    const day = dayOf(item);
    return <LogRow entry={item} day={day === dayOf(entries[index - 1]) ? null : day} timezone={timezone} />;
  }

  function loadOlder() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) query.fetchNextPage();
  }

  return (
    <Screen
      testID="log-screen"
      scroll={false}
      title={t('sections.ActivityLog')}
      action={{ icon: 'refresh-cw', label: t('log.refresh'), onPress: refresh, testID: 'refresh-log' }}
    >
      <QueryState query={query}>
        {() => (
          <FlatList
            testID="log"
            data={entries}
            renderItem={renderEntry}
            windowSize={7}
            onEndReached={loadOlder}
            onEndReachedThreshold={1}
            contentContainerStyle={SCREEN_CONTENT}
            ListHeaderComponent={
              entries.length > 0 ? <Fact icon="globe">{t('log.zone', { timezone })}</Fact> : null
            }
            ListFooterComponent={query.hasNextPage ? <OlderEntries query={query} /> : null}
            ListEmptyComponent={NoActivity}
          />
        )}
      </QueryState>
    </Screen>
  );
}
