import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const TILE = 48;
// An eight-pointed star, joined to its neighbours at its four far points and across the corners.
const LATTICE =
  'M24 7l5 5h7v7l5 5-5 5v7h-7l-5 5-5-5h-7v-7l-5-5 5-5v-7h7zM24 0v7M24 41v7M0 24h7M41 24h7' +
  'M12 12L4 4M36 12l8-8M12 36l-8 8M36 36l8 8M0 8l8-8M40 0l8 8M48 40l-8 8M8 48l-8-8';

/** The green gradient with its faint lattice, behind headers and the next prayer. */
export default function Ornament({ style, children }) {
  const { colors } = useTheme();
  const id = `lattice${useId().replace(/\W/g, '')}`;
  return (
    <LinearGradient colors={[colors.headerTop, colors.headerBottom]} style={[styles.frame, style]}>
      <Svg aria-hidden width="100%" height="100%" style={styles.lattice}>
        <Defs>
          <Pattern id={id} width={TILE} height={TILE} y={8} patternUnits="userSpaceOnUse">
            <Path d={LATTICE} fill="none" stroke={colors.onHeader} strokeOpacity={0.09} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  lattice: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
