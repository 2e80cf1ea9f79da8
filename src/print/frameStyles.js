import { css } from './html';
import { PAGE_MARGINS, PAGE_SIZE } from './pageLayout';

// WebKit prints at 90 pixels an inch, not 96, unless the document is wider than its page, which it
// then scales to fit. As a minimum width, this gives every renderer the same layout.
const CONTENT_WIDTH = PAGE_SIZE.width - PAGE_MARGINS.left - PAGE_MARGINS.right;

// Black and gray only, in system fonts: the print renderers cannot load the app's own.
export const FRAME_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  body {
    min-width: ${CONTENT_WIDTH}pt;
    font:
      9pt/12pt 'Helvetica Neue',
      Helvetica,
      Roboto,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: #000;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  .serif {
    font-family: Georgia, 'Noto Serif', serif;
  }
  h1 {
    font-size: 21pt;
    line-height: 25pt;
  }
  h2 {
    font-size: 12pt;
    line-height: 15pt;
  }
  .label,
  thead th {
    font-size: 7pt;
    font-weight: 700;
    letter-spacing: 0.4pt;
    text-transform: uppercase;
    color: #444;
  }
  .note {
    font-size: 8pt;
    line-height: 10.5pt;
    color: #333;
  }
  .unbroken {
    break-inside: avoid;
    page-break-inside: avoid;
  }
  .new-page {
    break-before: page;
    page-break-before: always;
  }
  .spread {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 16pt;
  }
  .masthead {
    padding-bottom: 6pt;
    border-bottom: 2pt solid #000;
  }
  .masthead .year {
    font-size: 14pt;
    white-space: nowrap;
  }
  .facts {
    display: flex;
    flex-wrap: wrap;
    margin-top: 9pt;
    padding: 3pt 0;
    border: 0.75pt solid #000;
  }
  .facts div {
    width: 29%;
    padding: 2pt 0 2pt 9pt;
  }
  .facts div:nth-child(3n + 1) {
    width: 42%;
  }
  .facts dd {
    font-size: 10pt;
  }
  .section {
    padding-top: 13pt;
  }
  .section > header {
    margin-bottom: 2pt;
  }
  .section > .note {
    margin-top: 4pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 1pt 0;
    text-align: left;
    vertical-align: baseline;
    font-weight: 400;
  }
  thead th {
    border-bottom: 0.75pt solid #000;
  }
  tbody th,
  tbody td {
    border-bottom: 0.5pt solid #ccc;
  }
  .total th,
  .total td {
    border-top: 0.75pt solid #000;
    border-bottom: 0;
    font-weight: 700;
  }
  .number {
    text-align: right;
    white-space: nowrap;
  }
  .columns {
    display: flex;
    align-items: flex-start;
    gap: 20pt;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .subjects .number {
    width: 42pt;
  }
  .subjects.dense {
    font-size: 8pt;
    line-height: 9.5pt;
  }
  .subjects.dense .number {
    width: 34pt;
  }
`;
