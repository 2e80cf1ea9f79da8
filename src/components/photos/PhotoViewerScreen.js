import { useGetEntryQuery } from '../../store/endpoints/entries';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { PhotoViewer } from './PhotoViewer';

export function PhotoViewerScreen({ entryId, photoId }) {
  const entryQuery = useGetEntryQuery(entryId, { skip: !entryId });
  const entry = entryQuery.data;
  const photoIndex = entry?.photos.findIndex(({ id }) => id === photoId) ?? -1;
  if (photoIndex >= 0) return <PhotoViewer entry={entry} initialIndex={photoIndex} />;
  return (
    <Screen title="Work sample" leadingButton="close">
      <QueryBoundary queries={entryId ? [entryQuery] : []}>
        {() => (
          <Card>
            <EmptyState
              icon="image"
              accent="slate"
              title="Photo not found"
              hint="It’s no longer on this phone. It may have been removed from its lesson."
            />
          </Card>
        )}
      </QueryBoundary>
    </Screen>
  );
}
