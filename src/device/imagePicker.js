import * as ImagePicker from 'expo-image-picker';

// Quality 1 skips the picker's own re-encoding; images.resize re-encodes and drops the metadata.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function listUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

/** Each method that opens a picker returns the URIs of the images, and none when cancelled. */
export const imagePicker = {
  async requestCameraPermission() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted;
  },

  takePhoto: async () => listUris(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),

  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return listUris(result);
  },

  /** Returns the result of a picker that was open when Android destroyed the activity. */
  getPendingPhotos: async () => listUris(await ImagePicker.getPendingResultAsync()),
};
