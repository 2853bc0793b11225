import { useRef, useState, type PointerEvent } from 'react';
import { dragOf, SLOP, SwipeHint, type Drag, type SwipeProps } from './SwipeHint';

type Pointer = PointerEvent<HTMLDivElement>;

/** The browser tells a scroll from a swipe by `touch-action`, so pointer events are all it takes. */
export function Swipe({ hints, onSwipe, children }: SwipeProps) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const origin = useRef<{ x: number; y: number } | null>(null);
  const dragged = useRef(false);

  function begin(event: Pointer) {
    dragged.current = false;
    origin.current =
      event.isPrimary && event.button === 0 ? { x: event.clientX, y: event.clientY } : null;
  }

  function move({ clientX, clientY, buttons, pointerId, currentTarget: row }: Pointer) {
    if (!origin.current || buttons === 0) return;
    const distance = clientX - origin.current.x;
    if (!dragged.current) {
      if (Math.abs(distance) < Math.max(SLOP, Math.abs(clientY - origin.current.y))) return;
      dragged.current = true;
      row.setPointerCapture(pointerId);
    }
    row.style.cssText = `transition: none; translate: ${distance}px`;
    setDrag(dragOf(distance));
  }

  function end(event: Pointer) {
    const last = origin.current && dragged.current && dragOf(event.clientX - origin.current.x);
    origin.current = null;
    if (!last) return;
    event.currentTarget.style.cssText = '';
    setDrag(null);
    if (last.armed && event.type === 'pointerup') onSwipe(last.direction);
  }

  return (
    <div className="relative pb-2">
      {drag && <SwipeHint drag={drag} hints={hints} />}
      <div
        className="swipe"
        onPointerDown={begin}
        onPointerMove={move}
        onPointerUp={end}
        onPointerCancel={end}
        onClickCapture={(event) => dragged.current && event.detail > 0 && event.stopPropagation()}
      >
        {children}
      </div>
    </div>
  );
}
