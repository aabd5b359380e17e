/** Markup that is safe to embed. Construct it directly only from markup that holds no unescaped user text. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function toMarkup(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (value instanceof Html) return value.markup;
  return typeof value === 'object' ? value.map(toMarkup).join('') : escapeHtml(String(value));
}

/** A template tag that escapes every value except Html. Arrays are joined, and null and false are omitted. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + toMarkup(values[index] ?? null)).join(''));
}
