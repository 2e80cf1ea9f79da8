import { QueryBoundary } from './QueryBoundary';
import { Screen } from './Screen';

const SKELETON_HEIGHTS = [76, 76, 160];

/** Like QueryBoundary, for a form that renders its own Screen and needs its initial values first. */
export function FormBoundary({ queries, children, ...screenProps }) {
  if (queries.every((query) => query.data !== undefined)) return children();
  return (
    <Screen {...screenProps}>
      <QueryBoundary queries={queries} skeletonHeights={SKELETON_HEIGHTS} />
    </Screen>
  );
}
