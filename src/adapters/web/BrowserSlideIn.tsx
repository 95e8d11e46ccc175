import { useRef, type ReactElement } from 'react';
import type { SlideInProps } from '../../ports';
import { useChangeEffect } from '../useChangeEffect';

/** A permanent layer avoids repainting the list at the start and end of each transition. */
const LAYER_STYLE = { willChange: 'transform', contain: 'content' };

/** Runs on the compositor. react-native-web's `Animated` would re-render on every frame. */
export function BrowserSlideIn({
  trigger,
  offset,
  durationMs,
  children,
}: SlideInProps): ReactElement {
  const elementRef = useRef<HTMLDivElement>(null);

  useChangeEffect(trigger, () => {
    if (offset === 0) return;
    const keyframes = { transform: [`translateY(${offset}px)`, 'none'] };
    elementRef.current?.animate(keyframes, { duration: durationMs, easing: 'ease-out' });
  });

  return (
    <div ref={elementRef} style={LAYER_STYLE}>
      {children}
    </div>
  );
}
