import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Drives a sheet that opens when it mounts. `onClosed` runs after the closing
 * animation, when it is safe to unmount the sheet or to present another.
 */
export function useSheetPresence(onClosed: () => void) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(true);
  // A modal would cover a screen that a link or an expired session opens above its own.
  const isFocused = useIsFocused();

  return {
    isVisible: isOpen && isFocused,
    close() {
      setIsOpen(false);
      // The sheet is already hidden, so `onHidden` will not follow.
      if (!navigation.isFocused()) {
        onClosed();
      }
    },
    onHidden() {
      if (!isOpen) {
        onClosed();
      }
    },
  };
}
