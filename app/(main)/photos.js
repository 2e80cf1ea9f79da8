import { Stack, useLocalSearchParams } from 'expo-router';

import { PhotoViewerScreen } from '../../src/components/photos/PhotoViewerScreen';

export default function PhotoViewerRoute() {
  const { entryId, photoId } = useLocalSearchParams();
  return (
    <>
      {/* iOS 26 goes back on a swipe from anywhere, which is also the gallery's paging gesture. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <PhotoViewerScreen entryId={entryId} photoId={photoId} />
    </>
  );
}
