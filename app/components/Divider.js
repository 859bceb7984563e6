import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

export default function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.outlineVariant }} />;
}
