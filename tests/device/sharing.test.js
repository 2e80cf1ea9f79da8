import { shareAsync } from 'expo-sharing';

import { sharing } from '../../src/device/sharing';

jest.mock('expo-sharing');

const FILE_URI = 'file:///cache/exports/report.pdf';

test('passes the MIME type, by which Android chooses the apps to offer', async () => {
  await sharing.shareFile(FILE_URI, 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'application/pdf' });
});

test('rejects when the share sheet cannot open', async () => {
  const error = new Error('Another share request is being processed now.');
  shareAsync.mockRejectedValueOnce(error);

  await expect(sharing.shareFile(FILE_URI, 'application/pdf')).rejects.toBe(error);
});
