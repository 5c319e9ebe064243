import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays chips out side by side and wraps them. */
export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
