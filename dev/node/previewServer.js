// Serves the exported preview on the loopback address: node previewServer.js PORT
const http = require('node:http');
const path = require('node:path');

const sirv = require('sirv');

const { handlePrintRequest } = require('./printMiddleware');

const serveFiles = sirv(path.join(__dirname, '../build'), { single: true, dev: true });

http
  .createServer((request, response) =>
    handlePrintRequest(request, response, () => serveFiles(request, response)),
  )
  .listen(Number(process.argv[2]), '127.0.0.1', () => console.log('Serving the preview'));
