import Svg, { G, Path } from 'react-native-svg';
import logo from '../constants/logo.json';

export default function Logo({ size, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={logo.viewBox}>
      <G fill="none" stroke={color} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={logo.arch} />
        <Path d={logo.stand} />
        <Path d={logo.waves} strokeWidth={3} opacity={0.7} />
      </G>
      <Path d={logo.capsule} fill={color} />
    </Svg>
  );
}
