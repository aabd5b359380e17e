import { tap } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('types', { scenario: 'demo' }, async (page, capture) => {
  await tap(page, 'Types', 'tab');
  await capture('types');
  await tap(page, 'Reorder');
  await capture('types-reorder');
  await tap(page, /^Weight, Number/);
  await capture('type-entries');
  await tap(page, 'Edit type');
  await capture('type-editor', { isLongPage: true });
  await tap(page, 'Delete type');
  await capture('type-delete');
});

defineScreenshots('new type', { scenario: 'empty' }, async (page, capture) => {
  await tap(page, 'Types', 'tab');
  await capture('types-empty');
  await tap(page, 'Create a type');
  await capture('type-new');
  await tap(page, 'Emoji', 'radio');
  await tap(page, 'Save');
  await capture('type-new-errors');
  await tap(page, 'More emoji');
  await page.getByRole('radio', { name: '😀' }).waitFor();
  await capture('emoji-picker');
});

defineScreenshots('crowded types', { scenario: 'crowded' }, async (page, capture) => {
  await tap(page, 'Types', 'tab');
  await capture('types-crowded');
});
