import { getLetterLayout } from './letterLayout';

test('sets a short memory in larger type than a long one', () => {
  const shortLayout = getLetterLayout('Oranges', 'Fourteen jars.', { width: 260, height: 250 });
  const longLayout = getLetterLayout('Oranges', 'Fourteen jars. '.repeat(20), { width: 260, height: 250 });

  expect(shortLayout.note.style.fontSize).toBeGreaterThan(longLayout.note.style.fontSize);
});

test.each([80, 130, 250])('limits the longest title and note to a height of %i', (height) => {
  const { title, note } = getLetterLayout('t'.repeat(120), 'n'.repeat(10_000), { width: 260, height });

  expect(
    title.maxLineCount * title.style.lineHeight + note.maxLineCount * note.style.lineHeight,
  ).toBeLessThanOrEqual(height);
});
