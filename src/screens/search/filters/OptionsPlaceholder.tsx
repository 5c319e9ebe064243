import {
  QueryPlaceholder,
  type QueryStatus,
} from '../../../components/states/QueryPlaceholder';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import { sizes } from '../../../themes/metrics';

const SKELETON_ROW_COUNT = 5;

/** Fills a sheet whose options are still loading or failed to load. */
export function OptionsPlaceholder({ query }: { query: QueryStatus }) {
  return (
    <QueryPlaceholder isCompact query={query} skeleton={<OptionsSkeleton />} />
  );
}

function OptionsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={sizes.touchTarget} />
      ))}
    </Skeleton>
  );
}
