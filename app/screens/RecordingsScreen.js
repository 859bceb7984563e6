import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import Button from '../components/Button';
import Input from '../components/Input';
import CategoryTabs from '../components/recordings/CategoryTabs';
import OffTimeDialog from '../components/recordings/OffTimeDialog';
import RecordingRow from '../components/recordings/RecordingRow';
import WhyNotPlay from '../components/recordings/WhyNotPlay';
import Screen, { SCREEN_CONTENT } from '../components/Screen';
import { EmptyState, QueryState } from '../components/States';
import { useHubStatus } from '../hooks/useHub';
import { useMosque } from '../hooks/useMosque';
import { useOnline } from '../hooks/useOnline';
import { usePlayRecording } from '../hooks/usePlayRecording';
import { usePreview } from '../hooks/usePreview';
import { useRecordings } from '../hooks/useRecordings';
import { useTranslation } from '../hooks/useTranslation';
import { filterRecordings } from '../utils/recordings/library';

/** A shorter library is quicker to scroll than to search. */
const SEARCH_FROM_COUNT = 15;

function NothingHere({ category, isSearching, onAdd }) {
  const { t } = useTranslation();
  if (isSearching) return <EmptyState icon="search" title={t('common.noMatches')} />;
  return (
    <EmptyState
      testID="library-empty"
      icon="headphones"
      title={t(`library.empty.${category}`)}
      text={t(onAdd ? 'library.emptyHelp' : 'library.emptyForListener')}
    >
      {onAdd && <Button testID="upload-or-record" icon="plus" label={t('library.add')} onPress={onAdd} />}
    </EmptyState>
  );
}

export default function RecordingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { mosque, can } = useMosque();
  const isOnline = useOnline();
  const query = useRecordings();
  const whyNotPlay = useHubStatus().whyNot('play');
  const playing = usePlayRecording();
  const { preview, play: startPreview, stop: stopPreview, isLiveHere } = usePreview();
  const [category, setCategory] = useState('all');
  const [search, setSearch] = useState('');
  const recordings = query.data;
  const shown = useMemo(
    () => filterRecordings(recordings ?? [], { category, search }),
    [recordings, category, search],
  );

  const { reset: forgetRefusal } = playing;
  useFocusEffect(useCallback(() => forgetRefusal, [forgetRefusal]));

  const edit = useCallback(
    ({ id }) => navigation.navigate('RecordingEditor', { recordingId: id }),
    [navigation],
  );
  const listen = useCallback(
    (recording) =>
      startPreview({ recording, startSec: recording.trimStartSec, endSec: recording.trimEndSec }),
    [startPreview],
  );

  function add() {
    navigation.navigate('RecordingEditor', { category: category === 'all' ? undefined : category });
    // A filter could hide what is about to be added.
    setCategory('all');
    setSearch('');
  }

  /** The row of a running preview, and with it its Stop, may be filtered away. */
  const changeFilter = (setFilter) => (value) => {
    stopPreview();
    setFilter(value);
  };

  const mayEdit = can('editRecordings');
  const mayPlay = !whyNotPlay && !isLiveHere && !playing.isPending;
  const renderRow = ({ item }) => (
    <RecordingRow
      recording={item}
      schedule={mosque.schedule}
      preview={preview?.id === item.id ? preview : null}
      isStarting={playing.isPending && playing.recordingId === item.id}
      playError={playing.recordingId === item.id ? playing.error : null}
      onPlay={mayPlay ? playing.play : null}
      onPreview={isOnline && !isLiveHere ? listen : null}
      onStopPreview={stopPreview}
      onEdit={mayEdit ? edit : null}
    />
  );

  const hasRecordings = recordings?.length > 0;
  const explains = shown.length > 0 && (isLiveHere || Boolean(whyNotPlay));
  return (
    <Screen
      testID="recordings-screen"
      scroll={false}
      title={t('sections.Recordings')}
      action={
        mayEdit ? { icon: 'plus', label: t('library.add'), onPress: add, testID: 'add-recording' } : null
      }
      footer={explains && <WhyNotPlay reason={whyNotPlay} isLiveHere={isLiveHere} />}
    >
      {hasRecordings && <CategoryTabs value={category} onChange={changeFilter(setCategory)} />}
      <QueryState query={query}>
        {() => (
          <FlatList
            key={category}
            testID="recordings"
            data={shown}
            renderItem={renderRow}
            initialNumToRender={7}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={SCREEN_CONTENT}
            ListHeaderComponent={
              recordings.length >= SEARCH_FROM_COUNT || search ? (
                <Input
                  testID="search"
                  label={t('common.search')}
                  inputMode="search"
                  value={search}
                  onChangeText={changeFilter(setSearch)}
                />
              ) : null
            }
            ListEmptyComponent={
              <NothingHere category={category} isSearching={Boolean(search)} onAdd={mayEdit ? add : null} />
            }
          />
        )}
      </QueryState>
      {playing.held && <OffTimeDialog onConfirm={playing.confirm} onCancel={playing.dismiss} />}
    </Screen>
  );
}
