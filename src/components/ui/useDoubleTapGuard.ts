import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** For a control whose first tap turns it into its opposite. The result ignores a second tap. */
export function useDoubleTapGuard(): (handleTap: () => void) => void {
  const lastTapTime = useRef(-Infinity);
  return (handleTap) => {
    const tapTime = performance.now();
    if (tapTime - lastTapTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTime.current = tapTime;
    handleTap();
  };
}
