import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes/metrics';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';
import { Card } from './Card';

/** Stands in for a list of `SeminarCard`s while it loads. */
export function SeminarListSkeleton({ cardCount = 4 }: { cardCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} isPadded style={styles.card}>
          <SkeletonBlock width={40} height={44} />
          <View style={styles.details}>
            <SkeletonBlock width="90%" />
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="45%" height={12} />
            <SkeletonBlock width={140} height={22} radius={11} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg },
  details: { flex: 1, gap: spacing.sm },
});
