const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function toSource(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(toSource).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * Tags a template as markup. Every value is escaped unless it is itself the result of this tag;
 * arrays are joined, and null, undefined and false give nothing.
 */
export function html(strings, ...values) {
  return new Markup(strings.map((string, index) => string + toSource(values[index])).join(''));
}

/** The same tag under the name by which Prettier recognizes a style sheet. */
export const css = html;
