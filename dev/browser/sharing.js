/** Downloads the file in place of the share sheet. */
export function createBrowserSharing(files) {
  return {
    async shareFile(uri, mimeType) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await files.readBytes(uri)], { type: mimeType }));
      link.download = decodeURIComponent(uri.split('/').pop());
      link.click();
    },
  };
}
