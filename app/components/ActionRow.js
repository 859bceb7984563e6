import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_SIZE } from '../constants/layout';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** One line of a list of things to do. */
export default function ActionRow({ icon, label, destructive, disabled, ...props }) {
  const tones = destructive ? ['warning', 'warning'] : ['accent', 'plain'];
  const [iconTone, textTone] = disabled ? ['muted', 'muted'] : tones;
  return (
    <Touchable disabled={disabled} style={styles.row} {...props}>
      <Icon name={icon} size={20} tone={iconTone} />
      <Text tone={textTone} style={styles.label}>
        {label}
      </Text>
      {!disabled && <Icon name="chevron-right" size={20} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
});
