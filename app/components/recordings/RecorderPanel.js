import { useEffect } from 'react';
import { Linking, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDuration } from '../../utils/format';
import { keepScreenAwake } from '../../utils/keepAwake';
import { METERS } from '../../utils/live/meters';
import Button from '../Button';
import Meter from '../live/Meter';
import Notice from '../Notice';
import Text from '../Text';

export function RecorderPanel({ elapsedSec, maxSec, onStop }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  useEffect(() => keepScreenAwake('recorder'), []);
  return (
    <>
      <View>
        <Text testID="recorder-elapsed" role="timer" variant="display" center>
          {formatDuration(elapsedSec)}
        </Text>
        <Text tone="muted" center>
          {t('recorder.notOnAir')}
        </Text>
        <Text variant="caption" tone="muted" center>
          {t('recorder.upTo', { length: formatDuration(maxSec) })}
        </Text>
      </View>
      <Meter
        testID="recorder-meter"
        meter={METERS.microphone}
        icon="mic"
        label={t('live.meters.microphone')}
        color={colors.primary}
      />
      <Button large testID="stop-recording" icon="square" label={t('recorder.stop')} onPress={onStop} />
    </>
  );
}

export function RecorderNote({ note }) {
  const { t } = useTranslation();
  if (!note) return null;
  return (
    <Notice testID="recorder-note" text={t(`recorder.notes.${note}`)}>
      {note === 'permission_denied' && (
        <Button kind="outlined" label={t('live.openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </Notice>
  );
}
