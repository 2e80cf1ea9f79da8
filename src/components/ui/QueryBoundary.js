import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Calls children() once every RTK Query result has data; until then shows a skeleton or the error. */
export function QueryBoundary({ queries, skeletonHeights, children }) {
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length > 0) {
    return (
      <Card>
        <EmptyState
          icon="alert-circle"
          accent="red"
          title="This didn’t load"
          hint="Your records haven’t changed. Try again, or close and reopen Hearthbook."
        >
          <Button
            label="Try again"
            variant="secondary"
            onPress={() => failedQueries.forEach((query) => query.refetch())}
          />
        </EmptyState>
      </Card>
    );
  }
  if (queries.some((query) => query.data === undefined))
    return <Skeleton heights={skeletonHeights} />;
  return children();
}
