// The parts that every printed report shares. A `heading` is the result of loadReportHeading.
import { formatDate, formatDateRange } from '../domain/dates';
import { formatGrade } from '../domain/grades';
import { formatNumber } from '../domain/text';
import { FRAME_STYLES } from './frameStyles';
import { html } from './html';

/** Formats exact hours with two decimals, so that a column aligns on the decimal point. */
export function formatColumnHours(hours) {
  return formatNumber(hours.toFixed(2));
}

/** Returns a complete document as a string. Its content policy allows inline images only. */
export function renderDocument(styles, body) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <style>
          ${FRAME_STYLES} ${styles}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}

export function renderMasthead(title, { schoolName, schoolYear }) {
  return html`<header class="masthead">
    <p class="label">${schoolName || 'Home education record'}</p>
    <div class="spread">
      <h1>${title}</h1>
      <p class="year serif">${schoolYear.label}</p>
    </div>
  </header>`;
}

/** A fact that the parent has not given is left out. */
export function renderFacts(heading) {
  const facts = [
    ['Student', heading.studentName],
    ['Grade', heading.grade !== null && formatGrade(heading.grade).replace('Grade ', '')],
    ['State', heading.stateName],
    ['Parent or guardian', heading.parentName],
    [heading.isWholeYear ? 'School year' : 'Period', formatDateRange(heading.range)],
    ['Prepared', formatDate(heading.preparedOn)],
  ].filter(([, value]) => value);
  return html`<dl class="facts">
    ${facts.map(
      ([label, value]) =>
        html`<div>
          <dt class="label">${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

/** A titled block that stays on one page; detail stands opposite the title. */
export function renderSection({ title, detail }, content) {
  return html`<section class="section unbroken">
    <header class="spread">
      <h2>${title}</h2>
      <p>${detail}</p>
    </header>
    ${content}
  </section>`;
}
