import { z } from 'zod';

import {
  BULLET_MARKER,
  getCheckboxMarker,
  getLinkSuffix,
  normalizeWhitespace,
  type PlainText,
} from './plainText';

const lineStyleSchema = z.object({
  identifier: z.string().optional(),
  header: z.coerce.number().optional(),
  listStyle: z.string().optional(),
  listIndex: z.coerce.number().optional(),
  indentLevel: z.coerce.number().max(20).optional(),
  checked: z.boolean().optional(),
});

const richTextSchema = z.object({
  contents: z.array(
    z.object({
      text: z.string().optional(),
      attributes: z.object({ line: lineStyleSchema.optional(), linkURL: z.string().optional() }).catch({}),
    }),
  ),
});

type LineStyle = z.infer<typeof lineStyleSchema>;
type TextRun = z.infer<typeof richTextSchema>['contents'][number];

interface Line {
  text: string;
  style?: LineStyle;
}

/** Converts Day One's `richText`, a JSON string or its parsed value. Throws if it is malformed. */
export function convertRichTextToPlainText(richText: unknown): PlainText {
  const { contents } = richTextSchema.parse(typeof richText === 'string' ? JSON.parse(richText) : richText);
  const lines = groupRunsIntoLines(contents);
  const firstLine = lines.find((line) => normalizeWhitespace(line.text) !== '');
  const heading = firstLine?.style?.header ? firstLine : undefined;
  return {
    heading: normalizeWhitespace(heading?.text ?? ''),
    body: normalizeWhitespace(
      lines
        .filter((line) => line !== heading)
        .map(renderLine)
        .join('\n'),
    ),
  };
}

function groupRunsIntoLines(runs: TextRun[]): Line[] {
  let line: Line = { text: '' };
  const lines = [line];
  const startLine = (): void => {
    line = { text: '' };
    lines.push(line);
  };
  for (const { text, attributes } of runs) {
    // The runs of one styled line share its identifier. A run without text is an attachment.
    const style = attributes.line;
    const isSameLine = style?.identifier
      ? style.identifier === line.style?.identifier
      : !style && !line.style;
    if (line.text && (text === undefined || !isSameLine)) startLine();
    const linkedText = (text ?? '') + getLinkSuffix(text ?? '', attributes.linkURL ?? '');
    linkedText.split('\n').forEach((segment, index) => {
      if (index > 0) startLine();
      line.text += segment;
      if (segment) line.style ??= style;
    });
  }
  return lines;
}

function renderLine({ text, style }: Line): string {
  if (!style?.listStyle || !text.trim()) return text;
  const indent = '  '.repeat(Math.max(0, (style.indentLevel ?? 1) - 1));
  if (style.listStyle === 'numbered') return `${indent}${style.listIndex ?? 1}. ${text}`;
  if (style.listStyle === 'checkbox') return indent + getCheckboxMarker(style.checked ?? false) + text;
  return indent + BULLET_MARKER + text;
}
