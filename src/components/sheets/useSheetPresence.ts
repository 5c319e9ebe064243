import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Drives a sheet that opens when it mounts. `onClosed` runs after the closing
 * animation, when it is safe to unmount the sheet or to present another.
 */
export function useSheetPresence(onClosed: () => void) {
  const [isOpen, setIsOpen] = useState(true);
  // A modal would cover a screen that a link or an expired session opens above its own.
  const isFocused = useIsFocused();

  return {
    isVisible: isOpen && isFocused,
    close: () => setIsOpen(false),
    onHidden() {
      if (!isOpen) {
        onClosed();
      }
    },
  };
}
