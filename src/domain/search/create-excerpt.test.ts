import * as fc from 'fast-check';

import { createSearchKey } from '@/domain/text/search-key';

import { createExcerpt } from './create-excerpt';
import { parseSearchTerms } from './search-terms';

/** The excerpt with each match in brackets. */
function formatExcerpt(memo, query) {
  return createExcerpt(memo, parseSearchTerms(query))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

it('marks each term in the original spelling', () => {
  expect(formatExcerpt('Café by the Lake', 'lake cafe')).toBe('[Café] by the [Lake]');
});

it('marks the right letters after characters that fold to another length', () => {
  expect(formatExcerpt('Süße ｶﾞﾑ cafe\u0301s', 'cafe')).toBe('Süße ｶﾞﾑ [cafe\u0301]s');
});

it('marks a whole character when the term matches part of its key', () => {
  expect(formatExcerpt('Fuß', 'fus')).toBe('[Fuß]');
});

it('starts at a word shortly before a late match', () => {
  expect(formatExcerpt('Woke up early and then saw an aura', 'aura')).toBe('…then saw an [aura]');
});

it('starts shortly before a late match in text without spaces', () => {
  expect(formatExcerpt(`${'雨'.repeat(50)}頭痛`, '頭痛')).toBe(`…${'雨'.repeat(12)}[頭痛]`);
});

it('joins the lines of a memo', () => {
  expect(formatExcerpt('Bad\n\nnight', 'night')).toBe('Bad [night]');
});

it('shows the start of a memo without a match', () => {
  expect(formatExcerpt('a'.repeat(2000), 'walk')).toBe(`${'a'.repeat(160)}…`);
});

it('always shows the term as a match', () => {
  const word = fc.string({ unit: fc.constantFrom(...'aÉßﬁł頭が산🐕'), minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(fc.array(word, { maxLength: 60, size: 'max' }), word, (precedingWords, query) => {
      const excerpt = createExcerpt([...precedingWords, query].join(' '), parseSearchTerms(query));

      const matchText = excerpt.find((segment) => segment.isMatch).text;
      expect(createSearchKey(matchText)).toContain(createSearchKey(query));
    }),
  );
});
