import { StyleSheet } from 'react-native';

import { RowsSkeleton } from '../../components/states/RowsSkeleton';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { spacing } from '../../themes/metrics';

export function SeminarSkeleton() {
  return (
    <>
      <Skeleton>
        <SkeletonBlock width={160} height={24} radius={12} />
        <SkeletonBlock width="90%" height={24} />
        <SkeletonBlock width="50%" height={24} />
      </Skeleton>
      <RowsSkeleton rowCount={3} />
      <ProgrammeSkeleton />
    </>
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
  programme: { paddingTop: spacing.sm },
});
