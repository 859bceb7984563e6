import { Animated, StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { METERS } from '../../utils/live/meters';
import Icon from '../Icon';
import Text from '../Text';
import Elapsed from './Elapsed';
import { lookOf } from './looks';

/** Two squares, one turned by 45 degrees, in a box of 100. */
const STAR =
  'M50 1L64.35 15.35H84.65V35.65L99 50L84.65 64.35V84.65H64.35L50 99L35.65 84.65H15.35V64.35L1 50L15.35 35.65V15.35H35.65Z';
const DISC_SHARE = 0.72;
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
export default function Medallion({ state, onAirAtMs, size }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { fill, ink, icon } = lookOf(state, colors);
  const isCutOff = state === 'reconnecting';
  const isTimed = state === 'onAir' || state === 'muted';
  const disc = { width: size * DISC_SHARE, height: size * DISC_SHARE, borderRadius: RADIUS.round };
  const lettering = (share) => ({ fontSize: size * share, lineHeight: size * share * 1.5 });
  // The words are sized by the disc, and stay inside it however large the phone's text is set.
  const words = { bold: true, center: true, color: ink, allowFontScaling: false };

  return (
    <View style={[styles.centre, styles.layer, { width: size, height: size }]}>
      <View style={styles.layer}>
        <Star
          size={size}
          fill={colors.surface}
          stroke={colors.primary}
          {...(isCutOff && { stroke: colors.warning, strokeWidth: 1.2, strokeDasharray: '3 2.07' })}
        />
      </View>
      {state === 'onAir' && (
        <Animated.View style={[styles.layer, { transform: [{ scale: GLOW_SCALE }] }]}>
          <Star size={size} fill={colors.primary} fillOpacity={0.85} />
        </Animated.View>
      )}
      <View testID="live-disc" style={[styles.centre, disc, { backgroundColor: fill }]}>
        {icon ? (
          <Icon name={icon} size={size / (isTimed ? 8 : 6)} color={ink} />
        ) : (
          <ActivityIndicator aria-hidden size={size / 8} style={styles.spinner} />
        )}
        <Text
          testID="live-phase"
          role="status"
          aria-live="assertive"
          style={lettering(isTimed ? 0.105 : 0.09)}
          {...words}
        >
          {t(`live.states.${state}`)}
        </Text>
        {isTimed && <Elapsed testID="live-elapsed" sinceMs={onAirAtMs} style={lettering(0.1)} {...words} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  spinner: { marginBottom: 8 },
});
