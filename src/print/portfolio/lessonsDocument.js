import { formatDate } from '../../domain/dates';
import { partitionItems } from '../../domain/partition';
import { formatColumnHours, renderDocument } from '../frame';
import { html } from '../html';
import { PORTFOLIO_STYLES } from './styles';

// Sizes are in points. A row leaves part of its width free, as renderers differ in their scale.
const SINGLE_PHOTO_LAYOUT = { rowLength: 1, maxWidth: 300, maxHeight: 250 };
const TWO_PHOTO_LAYOUT = { rowLength: 2, maxWidth: 195, maxHeight: 250 };
const MANY_PHOTO_LAYOUT = { rowLength: 3, maxWidth: 128, maxHeight: 160 };

function getPhotoLayout(photoCount) {
  if (photoCount === 1) return SINGLE_PHOTO_LAYOUT;
  return photoCount === 2 ? TWO_PHOTO_LAYOUT : MANY_PHOTO_LAYOUT;
}

function renderPhoto(image, { maxWidth, maxHeight }) {
  if (!image) return html`<span class="photo placeholder">Photo not available</span>`;
  const scale = Math.min(1, maxWidth / image.width, maxHeight / image.height);
  const [width, height] = [image.width, image.height].map((length) => (length * scale).toFixed(2));
  return html`<img
    class="photo"
    alt="Work sample"
    style="width: ${width}pt; height: ${height}pt"
    src="data:image/jpeg;base64,${image.base64}"
  />`;
}

function renderPhotos(images) {
  const layout = getPhotoLayout(images.length);
  return partitionItems(images, (row) => row.length <= layout.rowLength).map(
    (row) =>
      html`<div class="photos unbroken">${row.map((image) => renderPhoto(image, layout))}</div>`,
  );
}

function isSameMonth(date, otherDate) {
  return date.slice(0, 7) === otherDate?.slice(0, 7);
}

// Every lesson repeats its date, as a page can start in the middle of a day.
function renderLesson({ date, subject, hours, notes, images }, isFirstOfDay) {
  return html`<article class="lesson ${isFirstOfDay && 'first-of-day'}">
    <p class="lesson-date">${formatDate(date, 'EEE, MMM d')}</p>
    <p class="subject">${subject.name}</p>
    <p class="lesson-hours">${formatColumnHours(hours)} h</p>
    <span class="notes">${notes}</span>
    ${renderPhotos(images)}
  </article>`;
}

/**
 * Renders one batch of entries. Each has `images`: a { base64, width, height } for every photo, or
 * null where the file is missing. precedingDate is the last date of the batch before this one.
 */
export function renderLessonsDocument(entries, precedingDate) {
  const blocks = entries.map((entry, index) => {
    const previousDate = entries[index - 1]?.date;
    const suffix = isSameMonth(entry.date, precedingDate) && ', continued';
    return html`<div class="unbroken">
      ${!isSameMonth(entry.date, previousDate) && html`<h2 class="month">${formatDate(entry.date, 'MMMM yyyy')}${suffix}</h2>`}
      ${renderLesson(entry, entry.date !== previousDate)}
    </div>`;
  });
  return renderDocument(PORTFOLIO_STYLES, blocks);
}
