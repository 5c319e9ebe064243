import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes/metrics';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** Stands in for rows with an icon and two lines of text while they load. */
export function RowsSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={40} height={40} radius={20} />
          <View style={styles.texts}>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="85%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.sm },
});
