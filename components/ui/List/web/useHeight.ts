import { useLayoutEffect, useRef, useState } from 'react';

/** A ref for an element, and its height when it was last laid out. */
export function useHeight() {
  const ref = useRef<HTMLDivElement>(null);
  const [height, setHeight] = useState<number>();
  useLayoutEffect(() => {
    const element = ref.current as HTMLDivElement;
    const measure = () => void (element.offsetParent && setHeight(element.offsetHeight));
    const observer = new ResizeObserver(measure);
    observer.observe(element);
    measure();
    return () => observer.disconnect();
  }, []);
  return [ref, height] as const;
}
