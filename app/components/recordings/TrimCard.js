import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { usePreview } from '../../hooks/usePreview';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDuration } from '../../utils/format';
import { handlePositions } from '../../utils/recordings/form';
import Card from '../Card';
import Fact from '../Fact';
import Row from '../Row';
import TextField from '../TextField';
import { PreviewButton, PreviewProgress } from './Preview';
import TrimHandle from './TrimHandle';

/** Trims the local `file`, or without one the saved audio of `recording`. */
export default function TrimCard({ recording, file, disabled }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { durationSec } = file ?? recording;
  const { startSec, endSec } = handlePositions(useFormikContext().values, durationSec);
  const { preview, play, stop, isLiveHere } = usePreview();
  // What is heard is always the trim that is shown.
  useEffect(() => stop, [stop, startSec, endSec, file]);

  if (!durationSec) return <Fact>{t('editor.trimLater')}</Fact>;
  const isInOrder = startSec < endSec;
  const handle = { durationSec, disabled };
  const field = {
    ltr: true,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    editable: !disabled,
    style: styles.half,
  };
  return (
    <Card title={t('editor.trim')}>
      <View>
        <TrimHandle
          {...handle}
          name="trimStartSec"
          label="editor.start"
          seconds={startSec}
          keeps="after"
          limits={{ upperLimit: Math.max(0, endSec - 1) }}
        />
        <TrimHandle
          {...handle}
          name="trimEndSec"
          label="editor.end"
          seconds={endSec}
          keeps="before"
          limits={{ lowerLimit: Math.min(durationSec, startSec + 1) }}
        />
      </View>
      <Row style={styles.fields}>
        <TextField {...field} name="trimStartSec" label={t('editor.startSeconds')} />
        <TextField {...field} name="trimEndSec" label={t('editor.endSeconds')} />
      </Row>
      {isInOrder && (
        <Fact testID="trim-length" icon="scissors">
          {t('editor.keeps', {
            kept: formatDuration(endSec - startSec),
            length: formatDuration(durationSec),
          })}
        </Fact>
      )}
      <PreviewButton
        preview={preview}
        disabled={!isInOrder || isLiveHere || !(file || isOnline)}
        onPlay={() => play({ recording, file, startSec, endSec })}
        onStop={stop}
      />
      <PreviewProgress preview={preview} startSec={startSec} endSec={endSec} />
    </Card>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' }, half: { flex: 1 } });
