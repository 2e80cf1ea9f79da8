// Prints the HTML on standard input to a PDF on standard output.
const { text } = require('node:stream/consumers');

const { printHtml } = require('./printHtml');

text(process.stdin)
  .then(printHtml)
  .then((bytes) => process.stdout.write(bytes));
