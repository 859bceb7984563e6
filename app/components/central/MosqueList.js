import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { searchKey } from '../../../core/typed.js';
import { SPACE, TOUCH_SIZE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import Divider from '../Divider';
import Icon from '../Icon';
import Input from '../Input';
import Row from '../Row';
import { SCREEN_CONTENT } from '../Screen';
import Text from '../Text';
import UserText from '../UserText';

/** A shorter list is quicker to read than to search. */
const SEARCH_FROM_COUNT = 6;

/** Children are its buttons. */
export function MosqueRow({ name, icon, tone, status, children }) {
  return (
    <Row testID="mosque-row" style={styles.row}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <UserText>{name}</UserText>
        <Text variant="label" tone={tone}>
          {status}
        </Text>
      </View>
      {children}
    </Row>
  );
}

export function FollowerRow({ follower: { name, online }, children }) {
  const { t } = useTranslation();
  const look = online
    ? { icon: 'check-circle', tone: 'success', status: t('home.hubOnline') }
    : { icon: 'cloud-off', tone: 'warning', status: t('home.hubOffline') };
  return (
    <MosqueRow name={name} {...look}>
      {children}
    </MosqueRow>
  );
}

const offlineFirst = ({ online }) => Number(online);

/** Any number of mosques under `header`, searchable, by `rankOf` and then by name. Only those in view are drawn. */
export default function MosqueList({ mosques, rankOf = offlineFirst, renderRow, header }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const sorted = useMemo(
    () =>
      mosques
        .map((mosque) => ({ mosque, rank: rankOf(mosque), name: searchKey(mosque.name) }))
        // Not localeCompare, which takes seconds for thousands of names on Android.
        .sort((a, b) => a.rank - b.rank || Number(a.name > b.name) - Number(a.name < b.name)),
    [mosques, rankOf],
  );
  const isSearchable = mosques.length >= SEARCH_FROM_COUNT;
  const wanted = isSearchable ? searchKey(search) : '';
  const shown = useMemo(
    () => sorted.filter(({ name }) => name.includes(wanted)).map(({ mosque }) => mosque),
    [sorted, wanted],
  );
  return (
    <FlatList
      testID="mosque-list"
      data={shown}
      renderItem={({ item }) => renderRow(item)}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {isSearchable && (
            <Input
              testID="search"
              label={t('common.search')}
              inputMode="search"
              value={search}
              onChangeText={setSearch}
            />
          )}
        </View>
      }
      ListEmptyComponent={wanted ? <Text tone="muted">{t('common.noMatches')}</Text> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT, gap: 0 },
  header: { gap: SPACE.md, marginBottom: SPACE.sm },
  row: { minHeight: TOUCH_SIZE, paddingVertical: SPACE.sm },
  words: { flex: 1 },
});
