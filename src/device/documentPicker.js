import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  /**
   * Returns { uri, name } of a copy in the cache, or null when cancelled. Any type is offered,
   * because file providers label CSV and zip files inconsistently.
   */
  async pickFile() {
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ uri, name }] = result.assets;
    return { uri, name };
  },
};
