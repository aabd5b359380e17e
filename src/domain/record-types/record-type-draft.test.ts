import { isSingleEmoji, normalizeRecordTypeDraft, validateRecordTypeDraft } from './record-type-draft';

const draft = { name: 'Walk', kind: 'count', unit: '', markerKind: 'color', color: '#24A062', emoji: null };

it.each([
  ['walk ', 'Walk'],
  ['Cafe\u0301', 'CAFÉ'],
  ['STRASSE', 'Straße'],
])('treats "%s" as a duplicate of "%s"', (name, otherName) => {
  expect(validateRecordTypeDraft({ ...draft, name }, [otherName])).toEqual({ name: 'duplicate' });
});

it('accepts a joined emoji as the thirtieth character of a name', () => {
  expect(validateRecordTypeDraft({ ...draft, name: `${'a'.repeat(29)}👨‍👩‍👧‍👦` }, [])).toBeNull();
});

it('rejects a name of 31 characters', () => {
  expect(validateRecordTypeDraft({ ...draft, name: 'a'.repeat(31) }, [])).toEqual({ name: 'too-long' });
});

it('rejects a unit of 11 characters', () => {
  expect(validateRecordTypeDraft({ ...draft, kind: 'number', unit: 'a'.repeat(11) }, [])).toEqual({
    unit: 'too-long',
  });
});

it('stores no unit for a count type', () => {
  expect(normalizeRecordTypeDraft({ ...draft, unit: 'kg' }).unit).toBeNull();
});

it.each([
  ['🇳🇿', true],
  ['👍🏽', true],
  ['👨‍👩‍👧', true],
  ['1️⃣', true],
  ['☕☕', false],
  ['a', false],
  ['1', false],
  ['', false],
])('tells whether "%s" is one emoji', (text, expectedResult) => {
  expect(isSingleEmoji(text)).toBe(expectedResult);
});

it('replaces control characters in a name with a space', () => {
  expect(normalizeRecordTypeDraft({ ...draft, name: 'Dog\0walk\n' }).name).toBe('Dog walk');
});
