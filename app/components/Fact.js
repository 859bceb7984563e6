import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import Icon from './Icon';
import Text from './Text';

/** A quiet line with an icon, such as why a control is disabled. */
export default function Fact({ icon = 'info', tone = 'muted', color, children, ...props }) {
  return (
    <View style={styles.fact} {...props}>
      <View style={styles.icon}>
        <Icon name={icon} size={15} tone={tone} color={color} />
      </View>
      <Text variant="caption" tone={tone} color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

export const FieldError = (props) => <Fact role="alert" icon="alert-circle" tone="warning" {...props} />;

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACE.sm, flexShrink: 1 },
  icon: { paddingTop: 3 },
  text: { flexShrink: 1 },
});
