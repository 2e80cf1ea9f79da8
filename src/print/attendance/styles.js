import { css } from '../html';

// Marks and bars are borders, which print also where a renderer drops backgrounds.
export const ATTENDANCE_STYLES = css`
  .totals tbody th,
  .totals tbody td {
    padding: 2.5pt 0;
    vertical-align: middle;
  }
  .totals .number {
    width: 68pt;
  }
  .totals .figure {
    font-size: 12pt;
    font-weight: 700;
  }
  .totals .progress {
    width: 92pt;
    padding-left: 18pt;
  }
  .bar {
    border: 0.5pt solid #000;
  }
  .bar div {
    border-top: 4.5pt solid #000;
  }
  .grid {
    font-size: 8pt;
    line-height: 12pt;
  }
  .grid th,
  .grid td {
    padding: 0.5pt 0;
    vertical-align: middle;
  }
  .grid thead th {
    letter-spacing: 0;
  }
  .grid .month {
    width: 44pt;
  }
  .grid .days {
    width: 28pt;
  }
  .grid .hours {
    width: 42pt;
  }
  .grid .date {
    text-align: center;
    font-size: 7pt;
    font-weight: 700;
  }
  .grid td.date {
    border: 0.5pt solid #ccc;
  }
  .grid td.outside {
    border-left: 0;
    border-right: 0;
  }
  .weekend {
    background: #ededed;
  }
  .mark {
    display: inline-block;
    width: 6pt;
    height: 6pt;
    border: 3pt solid #000;
    border-radius: 50%;
    vertical-align: -0.5pt;
  }
  .mark.short {
    border-width: 1pt;
  }
  .mark.earlier {
    border-color: #999;
  }
  .legend {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12pt;
  }
  .legend .weekend {
    display: inline-block;
    width: 9pt;
    height: 7pt;
    border: 0.5pt solid #ccc;
  }
  .disclaimer {
    margin-top: 11pt;
    padding-top: 4pt;
    border-top: 0.5pt solid #000;
  }
  .compact .section {
    padding-top: 8pt;
  }
  .compact .totals tbody th,
  .compact .totals tbody td {
    padding-top: 1pt;
    padding-bottom: 1pt;
  }
  .compact .grid {
    line-height: 8.5pt;
  }
  .compact .subjects.dense {
    font-size: 7.5pt;
    line-height: 8.5pt;
  }
  .compact .disclaimer {
    margin-top: 6pt;
  }
  .daily {
    font-size: 8.5pt;
    line-height: 10.5pt;
  }
  .daily th,
  .daily td {
    padding: 0.5pt 0;
  }
  .daily .total th,
  .daily .total td {
    padding-top: 2pt;
  }
  .daily .day-date {
    width: 66pt;
  }
  .daily .day-number {
    width: 26pt;
  }
  .daily .hours {
    width: 46pt;
  }
  .daily .core-at-home {
    width: 66pt;
  }
  .daily .day-subjects {
    padding-left: 18pt;
  }
  .certification {
    margin-top: 6pt;
    padding: 12pt 14pt 10pt;
    border: 0.75pt solid #000;
  }
  .certification .statement {
    font-size: 10.5pt;
    line-height: 15pt;
  }
  .signatures {
    display: flex;
    gap: 16pt;
    align-items: flex-end;
    margin-top: 14pt;
  }
  .signatures div {
    flex: 5;
  }
  .signatures div:last-child {
    flex: 3;
  }
  .signatures .value {
    min-height: 26pt;
    display: flex;
    align-items: flex-end;
    padding-bottom: 2pt;
    font-size: 10pt;
  }
  .signatures .label {
    padding-top: 2pt;
    border-top: 0.75pt solid #000;
  }
`;
