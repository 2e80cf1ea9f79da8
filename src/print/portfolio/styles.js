import { css } from '../html';

// A lesson's columns are floats, which let notes longer than a page continue on the next.
export const PORTFOLIO_STYLES = css`
  .cover {
    padding: 104pt 0 88pt;
    text-align: center;
  }
  .cover.compact {
    padding: 20pt 0 12pt;
  }
  .cover .name {
    font-size: 34pt;
    line-height: 40pt;
  }
  .cover .scope {
    margin-top: 8pt;
    font-size: 11pt;
    line-height: 15pt;
    color: #333;
  }
  .figures {
    display: flex;
    margin-top: 6pt;
    padding: 12pt 0;
    border-bottom: 0.75pt solid #000;
  }
  .figures div {
    flex: 1;
    text-align: center;
  }
  .figures div + div {
    border-left: 0.5pt solid #ccc;
  }
  .figures .figure {
    font-size: 19pt;
    line-height: 23pt;
    font-weight: 700;
  }
  .month {
    padding: 18pt 0 4pt;
    font-size: 15pt;
    line-height: 19pt;
  }
  .unbroken:first-child .month {
    padding-top: 0;
  }
  .lesson {
    display: flow-root;
    padding-bottom: 5pt;
    font-size: 9.5pt;
    line-height: 13pt;
  }
  .lesson.first-of-day {
    padding-top: 5pt;
    border-top: 0.5pt solid #999;
  }
  .month + .lesson {
    border-top: 1.25pt solid #000;
  }
  .lesson-date {
    float: left;
    width: 72pt;
    color: #666;
  }
  .first-of-day .lesson-date {
    font-weight: 700;
    color: #000;
  }
  .subject {
    float: left;
    width: 88pt;
    font-weight: 700;
  }
  .lesson-hours {
    float: right;
  }
  .notes {
    display: block;
    margin: 0 44pt 0 166pt;
    white-space: pre-wrap;
  }
  .photos {
    clear: both;
    padding: 5pt 0 3pt 72pt;
    font-size: 0;
    line-height: 0;
    white-space: nowrap;
  }
  .photo {
    display: inline-block;
    vertical-align: top;
    box-sizing: content-box;
    padding: 2pt;
    border: 0.75pt solid #999;
  }
  .photo + .photo {
    margin-left: 8pt;
  }
  .placeholder {
    width: 128pt;
    padding: 36pt 0;
    border-style: dashed;
    font-size: 8pt;
    line-height: 12pt;
    text-align: center;
    color: #333;
  }
`;
