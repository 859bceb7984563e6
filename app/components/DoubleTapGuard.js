import { StyleSheet, View } from 'react-native';
import { allowSecondTap, touchBegan, touchEnded } from '../utils/doubleTap';

/** Asked only when no control wanted the touch. */
function declineMiss() {
  allowSecondTap();
  return false;
}

/** Claims the second tap of a pair before any control inside it can. */
export default function DoubleTapGuard({ children }) {
  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={({ nativeEvent }) => touchBegan(nativeEvent, nativeEvent.timestamp)}
      onStartShouldSetResponder={declineMiss}
      onTouchEnd={({ nativeEvent }) => touchEnded(nativeEvent, nativeEvent.timestamp)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
