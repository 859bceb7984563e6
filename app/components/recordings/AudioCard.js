import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDuration } from '../../utils/format';
import { pickFile } from '../../utils/recordings/pickFile';
import Button from '../Button';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import Fact from '../Fact';
import Icon from '../Icon';
import Notice from '../Notice';
import Row from '../Row';
import Text from '../Text';
import UserText from '../UserText';
import { RecorderNote, RecorderPanel } from './RecorderPanel';

function Summary({ recording, file }) {
  const { t } = useTranslation();
  const isTake = file && !file.name;
  const { durationSec } = file ?? recording;
  const savedName = recording && t('editor.savedAudio', { format: recording.format });
  return (
    <Row testID="audio-summary">
      <Icon name={isTake ? 'mic' : 'file'} tone="accent" />
      <View style={styles.words}>
        <UserText numberOfLines={2}>{file ? (file.name ?? t('editor.newTake')) : savedName}</UserText>
        {file && (
          <Text variant="caption" tone="muted">
            {t(recording ? 'editor.replacesOnSave' : 'editor.uploadsOnSave')}
          </Text>
        )}
      </View>
      {durationSec ? <Text bold>{formatDuration(durationSec)}</Text> : null}
    </Row>
  );
}

/** The saved audio of `recording`, or the `file` that is to be uploaded, and the two ways to get a new one. */
export default function AudioCard({ recording, file, isMissing, isLiveHere, disabled, recorder, onFile }) {
  const { t } = useTranslation();
  const [pickError, setPickError] = useState(null);
  const [heldChange, setHeldChange] = useState(null);
  const hasAudio = Boolean(file ?? recording);

  function choose() {
    pickFile({ mayMeasure: !isLiveHere }).then((picked) => picked && onFile(picked), setPickError);
  }

  function change(how) {
    setHeldChange(null);
    setPickError(null);
    recorder.forgetNote();
    if (how === 'record') recorder.start();
    else if (how === 'choose') choose();
    else onFile(null);
  }

  // A file can be chosen again, but an unsaved recording exists nowhere else.
  const ask = (how) => () => (file && !file.name ? setHeldChange(how) : change(how));

  if (recorder.phase === 'recording') {
    return (
      <Card title={t('recorder.title')}>
        <RecorderPanel elapsedSec={recorder.elapsedSec} maxSec={recorder.maxSec} onStop={recorder.stop} />
      </Card>
    );
  }
  return (
    <Card title={t('editor.audio')}>
      {hasAudio ? (
        <Summary recording={recording} file={file} />
      ) : (
        <Text tone="muted">{t('editor.formats')}</Text>
      )}
      <Row wrap gap={SPACE.sm}>
        <Button
          testID="choose-file"
          kind="outlined"
          icon="upload"
          label={t(hasAudio ? 'editor.replaceFile' : 'editor.chooseFile')}
          disabled={disabled}
          onPress={ask('choose')}
          style={styles.grow}
        />
        <Button
          testID="record"
          kind="outlined"
          icon="mic"
          label={t(hasAudio ? 'editor.recordAgain' : 'editor.record')}
          loading={recorder.phase === 'starting'}
          disabled={disabled || isLiveHere}
          onPress={ask('record')}
          style={styles.grow}
        />
      </Row>
      {file && recording && (
        <Button
          testID="keep-audio"
          kind="text"
          label={t('editor.keepAudio')}
          disabled={disabled}
          onPress={ask('undo')}
        />
      )}
      {isLiveHere && <Fact>{t('editor.liveHere')}</Fact>}
      <RecorderNote note={recorder.note} />
      <Notice error={pickError ?? (isMissing ? 'file_required' : null)} />
      <ConfirmDialog
        destructive
        visible={Boolean(heldChange)}
        title={t('editor.dropTakeTitle')}
        text={t('editor.dropTakeText')}
        confirmLabel={t('editor.dropTake')}
        onConfirm={() => change(heldChange)}
        onCancel={() => setHeldChange(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, grow: { flexGrow: 1, maxWidth: '100%' } });
