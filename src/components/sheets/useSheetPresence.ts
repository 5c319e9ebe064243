import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Drives a sheet that opens when it mounts. `onClosed` runs after the closing
 * animation, when it is safe to unmount the sheet or to present another.
 */
export function useSheetPresence(onClosed: () => void) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(true);

  return {
    isVisible: isOpen,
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
