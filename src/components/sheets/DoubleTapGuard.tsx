import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 500;

/**
 * Intercepts touches for a moment after mounting. A sheet slides in under the finger, so
 * the second half of a double tap would otherwise confirm a booking unread.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? (
    <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
