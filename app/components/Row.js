import { View } from 'react-native';
import { SPACE } from '../constants/layout';

export default function Row({ gap = SPACE.md, wrap, style, ...props }) {
  const layout = { flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap', gap };
  return <View style={[layout, style]} {...props} />;
}
