import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const images = {
  /**
   * Writes an upright JPEG without metadata to the cache and returns { uri, width, height }. The
   * longer edge is reduced to maxEdge; a smaller image keeps its size.
   */
  async resize(sourceUri, { maxEdge, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    const nativeObjects = [context];
    const renderImage = async () => {
      const image = await context.renderAsync();
      nativeObjects.push(image);
      return image;
    };
    try {
      // Only the rendered size reflects the EXIF orientation.
      let image = await renderImage();
      if (Math.max(image.width, image.height) > maxEdge) {
        context.resize(image.width >= image.height ? { width: maxEdge } : { height: maxEdge });
        image = await renderImage();
      }
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return { uri, width, height };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
