import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TOUCH_SIZE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { muteLive } from '../../utils/live/liveSession';
import { stateOf } from '../../utils/live/wording';
import Icon from '../Icon';
import VolumeDialog from '../sound/VolumeDialog';
import Text from '../Text';
import Touchable from '../Touchable';
import Medallion from './Medallion';

const MEDALLION = { smallest: 128, largest: 288 };
const CORNER_WIDTH = 56;

function CornerButton({ icon, label, isOn, style, ...props }) {
  const { colors } = useTheme();
  const circle = {
    borderColor: colors.outline,
    backgroundColor: isOn ? colors.inverseSurface : colors.surface,
  };
  return (
    <Touchable style={[styles.corner, style]} {...props}>
      <View style={[styles.circle, circle]}>
        <Icon name={icon} color={isOn ? colors.inverseOnSurface : colors.primary} />
      </View>
      <Text variant="label" center maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The medallion, as large as the room that the rest of Live leaves, with Mute and Volume far from Stop. */
export default function Stage({ live }) {
  const { t } = useTranslation();
  const [size, setSize] = useState(MEDALLION.smallest);
  const [isSettingVolume, setSettingVolume] = useState(false);
  const { phase, isMuted, onAirAtMs } = live;

  function fit({ nativeEvent: { layout } }) {
    const room = Math.min(layout.height, layout.width - CORNER_WIDTH, MEDALLION.largest);
    setSize(Math.max(room, MEDALLION.smallest));
  }

  return (
    <View style={styles.stage} onLayout={fit}>
      <Medallion state={stateOf(live)} onAirAtMs={onAirAtMs} size={size} />
      {(phase === 'onAir' || phase === 'reconnecting') && (
        <>
          <CornerButton
            testID="live-mute"
            icon={isMuted ? 'mic' : 'mic-off'}
            label={t(isMuted ? 'live.unmute' : 'live.mute')}
            isOn={isMuted}
            onPress={() => muteLive(!isMuted)}
            style={styles.start}
          />
          <CornerButton
            testID="live-volume"
            icon="volume-2"
            label={t('live.volume')}
            onPress={() => setSettingVolume(true)}
            style={styles.end}
          />
          {isSettingVolume && <VolumeDialog onClose={() => setSettingVolume(false)} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: MEDALLION.smallest, alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', bottom: 0, minWidth: CORNER_WIDTH, alignItems: 'center' },
  start: { start: 0 },
  end: { end: 0 },
  circle: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
