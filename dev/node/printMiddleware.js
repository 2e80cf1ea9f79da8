const { text } = require('node:stream/consumers');

const { printHtml } = require('./printHtml');

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Metro listens on the local network, and any site open in a browser can post to localhost. */
function isFromLocalPreview({ socket, headers }) {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress) &&
    LOOPBACK_HOST_PATTERN.test(headers.host) &&
    headers.origin === `http://${headers.host}`
  );
}

/** Answers POST /print, whose body is HTML, with the PDF; passes every other request to next. */
async function handlePrintRequest(request, response, next) {
  if (request.method !== 'POST' || request.url !== '/print') return next();
  if (!isFromLocalPreview(request)) {
    return response.writeHead(403).end('POST /print accepts only the preview opened on localhost');
  }
  try {
    const bytes = await printHtml(await text(request));
    return response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(bytes);
  } catch (error) {
    return response.writeHead(500, { 'Content-Type': 'text/plain' }).end(error.message);
  }
}

module.exports = { handlePrintRequest };
