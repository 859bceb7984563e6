import { useDrawerStatus } from '@react-navigation/drawer';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../constants/layout';
import { useMosque } from '../hooks/useMosque';
import { useTranslation } from '../hooks/useTranslation';
import Icon from './Icon';
import Logo from './Logo';
import Ornament from './Ornament';
import Text from './Text';
import Touchable from './Touchable';

export default function DrawerMenu({ sections, state, navigation }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { mosque, user } = useMosque();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  return (
    <ScrollView aria-hidden={!isOpen} contentContainerStyle={{ paddingBottom: insets.bottom }}>
      <Ornament style={[styles.top, { paddingTop: insets.top + SPACE.xl }]}>
        <Logo size={84} color={colors.onHeader} />
        <Text variant="heading" center color={colors.onHeader}>
          {mosque.name}
        </Text>
        <Text variant="caption" center color={colors.onHeader}>
          {user?.displayName} · {t(`roles.${mosque.role}`)}
        </Text>
      </Ornament>
      <View role="navigation" style={styles.list}>
        {sections.map(({ name, icon }) => {
          const isCurrent = state.routes[state.index].name === name;
          return (
            <Touchable
              key={name}
              testID={`drawer-${name}`}
              aria-current={isCurrent && 'page'}
              tabIndex={isOpen ? 0 : -1}
              onPress={() => (isCurrent ? navigation.closeDrawer() : navigation.navigate(name))}
              style={[styles.item, isCurrent && { backgroundColor: colors.primaryContainer }]}
            >
              <Icon name={icon} tone="accent" />
              <Text bold={isCurrent} style={styles.label}>
                {t(`sections.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', padding: SPACE.xl, gap: SPACE.xs },
  list: { padding: SPACE.sm, gap: SPACE.xs },
  item: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
