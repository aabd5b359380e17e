// Only the tags of a rich text editor, with well-formed attributes, so that "x<b and y>3" stays text.
const TAG = /<(\/?)(br|p|div|ul|ol|li|b|i|u|s|strike|strong|em|span|font)(?:\s+[a-z-]+=[^<>]*)?\s*\/?>/gi;
const BLOCK_TAGS = ['p', 'div', 'ul', 'ol', 'li'];
const BLOCK_BOUNDARY = '\0';
const CHARACTERS_BY_ENTITY = new Map(
  Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' }),
);
const MAX_CODE_POINT = 0x10ffff;

function convertTag(_tag: string, closingSlash: string, tagName: string): string {
  const name = tagName.toLowerCase();
  if (name === 'br') return '\n';
  if (name === 'li' && !closingSlash) return `${BLOCK_BOUNDARY}• `;
  return BLOCK_TAGS.includes(name) ? BLOCK_BOUNDARY : '';
}

function decodeEntity(entity: string, name: string): string {
  if (!name.startsWith('#')) return CHARACTERS_BY_ENTITY.get(name) ?? entity;
  const codePoint = Number(`0${name.slice(1)}`);
  return codePoint > 0 && codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
}

/** Converts the HTML of a Daylio note to plain text. */
export function convertNoteToText(html: string): string {
  return html
    .replace(TAG, convertTag)
    .replace(/\n?\0+/g, '\n')
    .replace(/&(#?\w+);/g, decodeEntity)
    .trim();
}
