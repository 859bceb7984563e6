import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CATEGORIES } from '../../../core/records.js';
import { COLUMN, SPACE, TOUCH_SIZE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

export default function CategoryTabs({ value, onChange }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.edge, { borderColor: colors.outlineVariant }]}>
      <Row wrap gap={0} role="tablist" aria-label={t('editor.category')} style={styles.tabs}>
        {['all', ...CATEGORIES].map((category) => {
          const isChosen = category === value;
          return (
            <Touchable
              key={category}
              role="tab"
              aria-selected={isChosen}
              testID={`filter-${category}`}
              onPress={() => onChange(category)}
              style={[styles.tab, { borderColor: isChosen ? colors.primary : 'transparent' }]}
            >
              <Text variant="label" center tone={isChosen ? 'accent' : 'muted'}>
                {t(`categories.${category}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderBottomWidth: 1 },
  tabs: { ...COLUMN, paddingHorizontal: SPACE.lg },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE + SPACE.xs,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 3,
  },
});
