import { useLayoutEffect, useRef } from 'react';

/** Calls `onChange` before paint whenever `value` changes, but not on mount. */
export function useChangeEffect(value: unknown, onChange: () => void): void {
  const previousValueRef = useRef(value);
  useLayoutEffect(() => {
    if (previousValueRef.current === value) return;
    previousValueRef.current = value;
    onChange();
  });
}
