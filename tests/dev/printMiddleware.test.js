import { Readable } from 'node:stream';

import { handlePrintRequest } from '../../dev/node/printMiddleware';

jest.mock('../../dev/node/printHtml', () => ({ printHtml: async () => new Uint8Array(1) }));

async function getStatusCode({
  remoteAddress = '127.0.0.1',
  host = 'localhost:8081',
  origin = `http://${host}`,
}) {
  const request = Object.assign(Readable.from(['<p>Report</p>']), {
    method: 'POST',
    url: '/print',
    socket: { remoteAddress },
    headers: { host, origin },
  });
  const response = { writeHead: jest.fn().mockReturnThis(), end() {} };
  await handlePrintRequest(request, response);
  return response.writeHead.mock.lastCall[0];
}

test('prints for the preview on this machine', async () => {
  expect(await getStatusCode({})).toBe(200);
});

test.each([
  ['another machine', { remoteAddress: '192.0.2.1' }],
  ['another host name', { host: 'example.test:8081' }],
  ['another site', { origin: 'http://example.test' }],
])('refuses a request from %s', async (_description, request) => {
  expect(await getStatusCode(request)).toBe(403);
});
