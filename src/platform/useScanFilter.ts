import { useCallback, useRef } from 'react';

const OUT_OF_VIEW_INTERVAL_MS = 2000;

/**
 * Cameras report a code on every frame. The returned callback passes each code
 * to `onScan` once, until it has been out of view for a moment.
 */
export function useScanFilter(
  onScan: (text: string) => void,
): (texts: (string | undefined)[]) => void {
  const lastSeenTimes = useRef(new Map<string, number>());

  return useCallback(
    texts => {
      const now = Date.now();
      const visibleTexts = texts.filter((text): text is string => !!text);
      const newText = visibleTexts.find(
        text =>
          now - (lastSeenTimes.current.get(text) ?? -Infinity) >
          OUT_OF_VIEW_INTERVAL_MS,
      );
      visibleTexts.forEach(text => lastSeenTimes.current.set(text, now));
      if (newText !== undefined) {
        onScan(newText);
      }
    },
    [onScan],
  );
}
