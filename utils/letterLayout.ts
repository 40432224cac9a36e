/** From the largest to the smallest. */
const TYPE_SCALES = [
  { title: { fontSize: 36, lineHeight: 41 }, note: { fontSize: 21, lineHeight: 30 } },
  { title: { fontSize: 27, lineHeight: 33 }, note: { fontSize: 17, lineHeight: 26 } },
  { title: { fontSize: 22, lineHeight: 28 }, note: { fontSize: 15, lineHeight: 22 } },
];
/** In ems. A cautious average for the serif font, which allows for ragged line ends. */
const CHARACTER_WIDTH = 0.64;
/** CJK characters and emoji, which are about twice as wide. */
const WIDE_CHARACTERS = /[\u2E80-\u{10FFFF}]/gu;
/** Fewer lines than an excerpt fills, so that a long note ends in an ellipsis. */
const MAX_LINE_COUNT = 8;
const MAX_TITLE_LINES_ABOVE_NOTE = 2;

interface TextLayout {
  style: { fontSize: number; lineHeight: number };
  maxLineCount: number;
}

function estimateLineCount(text: string, fontSize: number, width: number): number {
  const lines = text.replace(WIDE_CHARACTERS, 'xx').split('\n');
  return lines.reduce((sum, line) => sum + Math.ceil((line.length * fontSize * CHARACTER_WIDTH) / width), 0);
}

function countFittingLines(height: number, lineHeight: number): number {
  return Math.min(Math.max(Math.floor(height / lineHeight), 1), MAX_LINE_COUNT);
}

/** Returns the largest type at which `title` and `note` fit the area, or else the smallest, with line limits. */
export function getLetterLayout(
  title: string,
  note: string,
  { width, height }: { width: number; height: number },
): Record<'title' | 'note', TextLayout> {
  const estimateHeight = (text: string, { fontSize, lineHeight }: TextLayout['style']): number =>
    estimateLineCount(text, fontSize, width) * lineHeight;
  const fittingScale = TYPE_SCALES.find(
    (scale) => estimateHeight(title, scale.title) + estimateHeight(note, scale.note) <= height,
  );
  const scale = fittingScale ?? TYPE_SCALES.at(-1)!;
  const titleLimit =
    fittingScale || note === ''
      ? countFittingLines(height, scale.title.lineHeight)
      : MAX_TITLE_LINES_ABOVE_NOTE;
  const titleHeight = Math.min(estimateHeight(title, scale.title), titleLimit * scale.title.lineHeight);
  return {
    title: { style: scale.title, maxLineCount: titleLimit },
    note: { style: scale.note, maxLineCount: countFittingLines(height - titleHeight, scale.note.lineHeight) },
  };
}
