import { Pressable } from 'react-native';
import { allowSecondTap } from '../utils/doubleTap';

const PRESSED = { opacity: 0.65 };

/**
 * The base of every control: it dims under the finger. A quick second tap is ignored, unless the control is
 * `repeatable`: one that stays where it is and opens nothing, such as a stepper.
 */
export default function Touchable({ role = 'button', repeatable, disabled, onPress, style, ...props }) {
  function press(event) {
    if (repeatable) allowSecondTap();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      disabled={Boolean(disabled)}
      onPress={press}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...props}
    />
  );
}
