import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, SPACE, TOUCH_SIZE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import IconButton from './IconButton';
import Ornament from './Ornament';
import Row from './Row';
import Text from './Text';

/** Opens the drawer on its sections, and goes back elsewhere. `action` is { icon, label, onPress }. */
export default function Header({ title, action, isFirst }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const leading = navigation.openDrawer
    ? { icon: 'menu', label: t('common.menu'), onPress: navigation.openDrawer, testID: 'menu' }
    : { icon: 'arrow-left', label: t('common.back'), onPress: navigation.goBack, testID: 'back' };
  return (
    <Ornament>
      <Row gap={SPACE.xs} style={[styles.bar, { marginTop: insets.top }]}>
        <View style={styles.side}>{!isFirst && <IconButton color={colors.onHeader} {...leading} />}</View>
        <Text
          role="heading"
          variant="heading"
          center
          numberOfLines={2}
          color={colors.onHeader}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.side}>{action ? <IconButton color={colors.onHeader} {...action} /> : null}</View>
      </Row>
    </Ornament>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACE.sm },
  side: { width: TOUCH_SIZE },
  title: { flex: 1 },
});
