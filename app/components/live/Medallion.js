import { Animated, StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { METERS } from '../../utils/live/meters';
import Icon from '../Icon';
import Text from '../Text';
import Elapsed from './Elapsed';

/** Two squares, one turned by 45 degrees, in a box of 100. */
const STAR =
  'M50 1L64.35 15.35H84.65V35.65L99 50L84.65 64.35V84.65H64.35L50 99L35.65 84.65H15.35V64.35L1 50L15.35 35.65V15.35H35.65Z';
const DISC_SHARE = 0.68;
const GLOW_SCALE = METERS.microphone.position.interpolate({
  inputRange: [0, 1],
  outputRange: [DISC_SHARE, 1],
});

function Star({ size, ...paint }) {
  return (
    <Svg aria-hidden viewBox="0 0 100 100" width={size} height={size}>
      <Path d={STAR} strokeWidth={0.5} strokeLinejoin="round" {...paint} />
    </Svg>
  );
}

/** The state at a glance: the disc is red only while the mosque can hear, and the star fills with the voice. */
export default function Medallion({ phase, onAirAtMs, size }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isOnAir = phase === 'onAir';
  const ink = isOnAir ? colors.onOnAir : colors.onSurface;
  const disc = { width: size * DISC_SHARE, height: size * DISC_SHARE, borderRadius: RADIUS.round };
  const digits = { fontSize: size / 7.5, lineHeight: size / 5.5 };
  // The words stay inside the disc however large the phone's text is set.
  const words = { center: true, color: ink, maxFontSizeMultiplier: 1.15 };

  return (
    <View style={[styles.centre, styles.frame, { width: size, height: size }]}>
      <View style={styles.layer}>
        <Star size={size} fill={colors.surface} stroke={colors.primary} />
      </View>
      {isOnAir && (
        <Animated.View style={[styles.layer, { transform: [{ scale: GLOW_SCALE }] }]}>
          <Star size={size} fill={colors.primary} fillOpacity={0.85} />
        </Animated.View>
      )}
      <View
        style={[styles.centre, disc, { backgroundColor: isOnAir ? colors.onAir : colors.surfaceVariant }]}
      >
        {isOnAir ? (
          <Icon name="mic" size={size / 9} color={ink} />
        ) : (
          <ActivityIndicator aria-hidden size={size / 8} style={styles.spinner} />
        )}
        <Text testID="live-phase" role="status" aria-live="assertive" variant="heading" {...words}>
          {t(`live.phases.${phase}`)}
        </Text>
        {isOnAir && <Elapsed testID="live-elapsed" sinceMs={onAirAtMs} bold style={digits} {...words} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  spinner: { marginBottom: 8 },
});
