import { DomUtils, ElementType, parseDocument } from 'htmlparser2';

import {
  BULLET_MARKER,
  getCheckboxMarker,
  getLinkSuffix,
  normalizeWhitespace,
  type PlainText,
} from './plainText';

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
type HtmlElement = ReturnType<typeof DomUtils.getElementsByTagName>[number];

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const PARAGRAPH_TAGS = [...HEADING_TAGS, 'p', 'blockquote', 'pre', 'hr', 'table', 'ul', 'ol'];
const LINE_TAGS = ['div', 'li', 'thead', 'tbody', 'tr'];
const INLINE_TAGS = 'a b br code del em font i img input mark s span strike strong sub sup td th u'.split(
  ' ',
);
const KNOWN_TAG_NAMES = [...PARAGRAPH_TAGS, ...LINE_TAGS, ...INLINE_TAGS].join('|');
const ATTRIBUTE = String.raw`\s+[\w-]+=(?:"[^"]*"|'[^']*'|[^\s<>"']+)`;
const LITERAL_LESS_THAN = new RegExp(String.raw`<(?!/?(?:${KNOWN_TAG_NAMES})(?:${ATTRIBUTE})*\s*/?>)`, 'gi');

/** Escapes each `<` that opens no formatting tag, so that typed text such as `<sigh>` is kept. */
export function escapeLiteralLessThan(text: string): string {
  return text.replace(LITERAL_LESS_THAN, '&lt;');
}

export function convertHtmlToPlainText(html: string): PlainText {
  const nodes = parseDocument(html).children;
  const firstNode = nodes.find((node) => normalizeWhitespace(DomUtils.textContent(node)) !== '');
  const heading =
    firstNode?.type === ElementType.Tag && HEADING_TAGS.includes(firstNode.name) ? firstNode : undefined;
  return {
    heading: heading ? normalizeWhitespace(renderNodes(heading.children, 0)) : '',
    body: normalizeWhitespace(
      renderNodes(
        nodes.filter((node) => node !== heading),
        0,
      ),
    ),
  };
}

/** Collapses white space as a browser does. Inline content starts in mid-line and keeps a leading space. */
function renderNodes(nodes: HtmlNode[], listDepth: number, isInline = false): string {
  let text = '';
  let isAtLineStart = !isInline;
  for (const node of nodes) {
    let rendered = '';
    if (node.type === ElementType.Text) {
      rendered = node.data.replace(/[ \t\r\n]+/g, ' ');
      if (isAtLineStart) rendered = rendered.replace(/^ /, '');
    } else if (node.type === ElementType.Tag) {
      rendered = renderElement(node, listDepth);
      if (!isAtLineStart && LINE_TAGS.includes(node.name)) rendered = `\n${rendered}`;
    }
    text += rendered;
    if (rendered) isAtLineStart = rendered.endsWith('\n');
  }
  return text;
}

function renderElement(element: HtmlElement, listDepth: number): string {
  const { name, attribs, children } = element;
  if (name === 'br') return '\n';
  if (name === 'input') return getCheckboxMarker('checked' in attribs).trimEnd();
  if (name === 'img') return `${attribs.alt ?? ''}${getLinkSuffix('', attribs.src ?? '')}`;
  if (name === 'pre') return `\n\n${DomUtils.textContent(element)}\n\n`;
  if (name === 'ul' || name === 'ol') return renderList(element, listDepth);
  if (name === 'tr') return renderTableRow(element);

  const text = renderNodes(children, listDepth, INLINE_TAGS.includes(name));
  if (name === 'a') return text + getLinkSuffix(text, attribs.href ?? '');
  if (PARAGRAPH_TAGS.includes(name)) return `\n\n${text}\n\n`;
  if (LINE_TAGS.includes(name)) return text.endsWith('\n') ? text : `${text}\n`;
  return text;
}

function renderList(list: HtmlElement, listDepth: number): string {
  let itemNumber = Number(list.attribs.start) || 1;
  const lines = list.children.flatMap((child) => {
    const isItem = child.type === ElementType.Tag && child.name === 'li';
    const text = renderNodes([child], listDepth + 1).trim();
    if (!text) return [];
    const indent = '  '.repeat(listDepth);
    if (!isItem || /^[☐☑]/.test(text)) return [indent + text];
    return [indent + (list.name === 'ol' ? `${itemNumber++}. ` : BULLET_MARKER) + text];
  });
  return listDepth === 0 ? `\n\n${lines.join('\n')}\n\n` : `\n${lines.join('\n')}\n`;
}

function renderTableRow(row: HtmlElement): string {
  const cells = row.children.map((cell) => renderNodes([cell], 0).trim());
  return `${cells.filter(Boolean).join(' · ')}\n`;
}
