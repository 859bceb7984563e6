import { useEffect, useState } from 'react';
import { formatDuration } from '../../utils/format';
import Text from '../Text';

const STEADY_DIGITS = { fontVariant: ['tabular-nums'] };

/** The time on air. It ticks on the broadcast's own seconds, which are not the clock's. */
export default function Elapsed({ sinceMs, style, ...props }) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNowMs(Date.now()), 1001 - ((Date.now() - sinceMs) % 1000));
    return () => clearTimeout(timer);
  }, [nowMs, sinceMs]);
  return (
    <Text role="timer" style={[STEADY_DIGITS, style]} {...props}>
      {formatDuration((nowMs - sinceMs) / 1000)}
    </Text>
  );
}
