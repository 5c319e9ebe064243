import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { spacing } from '../../themes/metrics';

export function FactsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={160} height={24} radius={12} />
      <SkeletonBlock width="90%" height={24} />
      <SkeletonBlock width="50%" height={24} />
      {[0, 1, 2].map(index => (
        <View key={index} style={styles.fact}>
          <SkeletonBlock width={40} height={40} radius={20} />
          <View style={styles.factTexts}>
            <SkeletonBlock width="65%" height={14} />
            <SkeletonBlock width="45%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

export function ProgrammeSkeleton() {
  return (
    <Skeleton style={styles.programme}>
      <SkeletonBlock width={100} height={20} />
      <SkeletonBlock height={14} />
      <SkeletonBlock height={14} />
      <SkeletonBlock width="60%" height={14} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  factTexts: { flex: 1, gap: spacing.sm },
  programme: { paddingTop: spacing.sm },
});
