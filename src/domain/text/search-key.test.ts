import * as fc from 'fast-check';

import { createSearchKey } from './search-key';

function isMatch(text, query) {
  return createSearchKey(text).includes(createSearchKey(query));
}

it.each([
  ['case', 'Round the LAKE', 'lake'],
  ['accents in the text', 'Café crème', 'cafe creme'],
  ['accents in the query', 'cafe', 'CAFÉ'],
  ['decomposed accents', 'cafe\u0301', 'caf\u00e9'],
  ['stacked accents', 'Đau đầu', 'dau dau'],
  ['the sharp s', 'Fußweg', 'FUSSWEG'],
  ['the capital sharp s', 'STRAẞE', 'strasse'],
  ['a stroke through l', 'Ból głowy', 'bol glowy'],
  ['a stroke through o', 'SØVN', 'sovn'],
  ['the dotless i', 'Baş ağrısı', 'BAS AGRISI'],
  ['the dotted capital I', 'İlaç', 'ilac'],
  ['ligatures', 'Mal au cœur, ﬁèvre', 'coeur, fievre'],
  ['Greek accents', 'πονοκέφαλος', 'ΠΟΝΟΚΕΦΑΛΟΣ'],
  ['the position of a sigma', 'ΟΣΤΑ', 'ΟΣ'],
  ['the Cyrillic diaeresis', 'Ещё раз', 'еще'],
  ['Arabic vowel marks', 'صُدَاع', 'صداع'],
  ['the hamza on an alef', 'ألم', 'الم'],
  ['Persian letter forms', 'کمی', 'كمي'],
  ['Hebrew points', 'כְּאֵב', 'כאב'],
  ['the script of digits', '٥٠٠ mg', '500'],
  ['typographic apostrophes', 'didn’t sleep', "didn't"],
  ['emoji variation selectors', 'ok \u2764', '\u2764\ufe0f'],
  ['full-width letters', 'ＭＲＩ検査', 'mri'],
  ['half-width katakana', 'ｼﾞｮｷﾞﾝｸﾞ', 'ジョギング'],
  ['the kana script', 'サンポ', 'さんぽ'],
  ['decomposed voicing marks', 'か\u3099ん', 'がん'],
  ['spacing voicing marks', 'か゛ん', 'がん'],
  ['decomposed Hangul', '산책'.normalize('NFD'), '산책'],
])('ignores %s', (_, text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

it.each([
  ['Chinese', '今天头痛很厉害', '痛'],
  ['Japanese', '公園を散歩した', '散歩'],
  ['Korean', '공원에서 산책했다', '산책'],
  ['Thai', 'วันนี้ปวดหัว', 'ปวด'],
])('finds a word inside %s text', (_, text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

it.each([
  ['voiced and unvoiced kana', 'かぎ', 'かき'],
  ['the two voicing marks', 'パン', 'バン'],
  ['a Hangul syllable and its first letters', '감기', '가'],
  ['Devanagari vowel signs', 'काम', 'कम'],
  ['Thai tone marks', 'ข้าว', 'ข่าว'],
])('distinguishes %s', (_, text, query) => {
  expect(isMatch(text, query)).toBe(false);
});

it('gives canonically equivalent texts the same key', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(createSearchKey(text.normalize('NFD'))).toBe(createSearchKey(text.normalize('NFC')));
    }),
  );
});
