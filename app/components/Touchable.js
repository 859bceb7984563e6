import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.65 };

/** The base of every control: it dims under the finger. */
export default function Touchable({ role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={Boolean(disabled)}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...props}
    />
  );
}
