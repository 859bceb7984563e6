import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_SIZE } from '../constants/layout';
import Icon from './Icon';
import Text from './Text';
import Toggle from './Toggle';
import Touchable from './Touchable';
import UserText from './UserText';

const MARKS = { checkbox: ['square', 'check-square'], radio: ['circle', 'check-circle'] };

/** A whole row that toggles. `role` is checkbox, radio or switch. */
export default function CheckRow({
  role = 'checkbox',
  label,
  hint,
  value,
  onChange,
  disabled,
  loading,
  ...props
}) {
  const isOn = Boolean(value);
  return (
    <Touchable
      role={role}
      aria-checked={isOn}
      aria-label={label}
      disabled={disabled || loading}
      onPress={() => onChange(!isOn)}
      style={styles.row}
      {...props}
    >
      {role !== 'switch' && (
        <Icon name={MARKS[role][Number(isOn)]} size={24} tone={isOn && !disabled ? 'accent' : 'muted'} />
      )}
      <View style={styles.words}>
        <UserText tone={disabled ? 'muted' : 'plain'} bold={role === 'switch'}>
          {label}
        </UserText>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {role === 'switch' && <Toggle value={isOn} disabled={disabled} loading={loading} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  words: { flex: 1 },
});
