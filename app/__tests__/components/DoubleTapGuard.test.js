// The phone's guard. The browser's is tried on every screen in e2e/appDoubleTap.test.js.
import { render, screen } from '@testing-library/react-native';
import DoubleTapGuard from '../../components/DoubleTapGuard';

let nowMs = 0;

/** Calls the guard in the order of React Native's responder system. Returns whether a control was pressed. */
function touch({ afterMs, pageY = 100, toY = pageY, isOnControl = true }) {
  const guard = screen.root.props;
  const start = { nativeEvent: { pageX: 100, pageY, timestamp: (nowMs += afterMs) } };
  const isClaimed = guard.onStartShouldSetResponderCapture(start);
  if (!isClaimed && !isOnControl) expect(guard.onStartShouldSetResponder(start)).toBe(false);
  guard.onTouchEnd({ nativeEvent: { pageX: 100, pageY: toY, timestamp: (nowMs += 200) } });
  return !isClaimed && isOnControl;
}

beforeEach(() => {
  nowMs += 10_000;
  render(<DoubleTapGuard />);
});

test('only the first of a run of taps counts, until a pause', () => {
  expect([0, 120, 300, 300, 500].map((afterMs) => touch({ afterMs }))).toEqual([
    true,
    false,
    false,
    false,
    true,
  ]);
});

test.each([
  ['a tap on the next control', { pageY: 148 }],
  ['a miss', { isOnControl: false }],
  ['a swipe', { toY: 300 }],
])('a tap counts at once after %s', (name, first) => {
  touch({ afterMs: 0, ...first });
  expect(touch({ afterMs: 50 })).toBe(true);
});
