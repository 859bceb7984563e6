import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useIsCaller } from '../../hooks/useCentral';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDuration } from '../../utils/format';
import { playedSec, prayersPlaying } from '../../utils/recordings/library';
import Button from '../Button';
import Card from '../Card';
import Fact from '../Fact';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Row from '../Row';
import Text from '../Text';
import UserText from '../UserText';
import { PreviewButton, PreviewProgress } from './Preview';

/** Each handler takes the recording, and one that is missing disables or hides its button. */
function RecordingRow({
  recording,
  schedule,
  preview,
  isStarting,
  playError,
  onPlay,
  onPreview,
  onStopPreview,
  onEdit,
}) {
  const { t } = useTranslation();
  const isCaller = useIsCaller();
  const { title, category, durationSec, trimStartSec, trimEndSec, isSilent } = recording;
  const prayers = prayersPlaying(schedule, recording.id).map((prayer) => t(`prayers.${prayer}`));
  return (
    <Card testID="recording" role="group" aria-label={title}>
      <Row gap={SPACE.xs} style={styles.top}>
        <View style={styles.words}>
          <UserText testID="title" variant="heading">
            {title}
          </UserText>
          <Row wrap gap={SPACE.sm}>
            <Text testID="duration" variant="label" tone="accent">
              {formatDuration(playedSec(recording))}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`categories.${category}`)}
            </Text>
            {playedSec(recording) < durationSec && (
              <Fact icon="scissors">{t('library.trimmedFrom', { length: formatDuration(durationSec) })}</Fact>
            )}
          </Row>
          {isSilent && (
            <Fact testID="silent" icon="volume-x" tone="warning">
              {t('sound.silentRecording')}
            </Fact>
          )}
          {prayers.length > 0 && (
            <Fact icon="clock">
              {t('library.playsAt', { prayers: prayers.join(t('common.listSeparator')) })}
            </Fact>
          )}
        </View>
        {onEdit && (
          <View style={styles.corner}>
            <IconButton
              testID="edit"
              icon="edit-2"
              label={t('library.edit')}
              onPress={() => onEdit(recording)}
            />
          </View>
        )}
      </Row>
      <Row wrap gap={SPACE.sm}>
        <PreviewButton
          preview={preview}
          disabled={!onPreview}
          onPlay={() => onPreview(recording)}
          onStop={onStopPreview}
          style={styles.preview}
        />
        <Button
          testID="play"
          icon="volume-2"
          label={t(isCaller ? 'central.playTo' : 'library.play')}
          loading={isStarting}
          disabled={!onPlay || isSilent}
          onPress={() => onPlay(recording)}
          style={styles.play}
        />
      </Row>
      <PreviewProgress preview={preview} startSec={trimStartSec} endSec={trimEndSec} zeroSec={trimStartSec} />
      <Notice error={playError} />
    </Card>
  );
}

export default memo(RecordingRow);

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  words: { flex: 1 },
  corner: { marginTop: -SPACE.sm, marginEnd: -SPACE.sm },
  preview: { flexGrow: 1, minWidth: 116, maxWidth: '100%' },
  play: { flexGrow: 3, maxWidth: '100%' },
});
