import { useLocalSearchParams } from 'expo-router';

import { PhotoViewerScreen } from '../../src/components/photos/PhotoViewerScreen';

export default function PhotoViewerRoute() {
  const { entryId, photoId } = useLocalSearchParams();
  return <PhotoViewerScreen entryId={entryId} photoId={photoId} />;
}
