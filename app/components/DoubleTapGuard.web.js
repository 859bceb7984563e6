import { useRef } from 'react';
import { allowSecondTap, touchBegan, touchEnded } from '../utils/doubleTap';

/** A browser presses by click events, which claiming the touch would not stop. */
export default function DoubleTapGuard({ children }) {
  const isRepeat = useRef(false);

  function begin(event) {
    isRepeat.current = touchBegan(event, event.timeStamp);
    if (!isRepeat.current && !event.target.closest('button, [tabindex]')) allowSecondTap();
  }

  // A click by keyboard has no `detail`.
  function dropRepeat(event) {
    if (!isRepeat.current || event.detail === 0) return;
    event.stopPropagation();
    event.preventDefault();
  }

  return (
    <div
      style={{ display: 'contents' }}
      onPointerDownCapture={begin}
      onPointerUpCapture={(event) => touchEnded(event, event.timeStamp)}
      onTouchStartCapture={(event) => isRepeat.current && event.stopPropagation()}
      onMouseDownCapture={dropRepeat}
      onClickCapture={dropRepeat}
    >
      {children}
    </div>
  );
}
