import { convertRichTextToPlainText } from './dayOneRichText';
import { convertHtmlToPlainText } from './html';
import { convertMarkdownToPlainText } from './markdown';

describe('convertMarkdownToPlainText', () => {
  test.each([
    ['backslash escapes', 'A well\\-known \\(lake\\)\\!', 'A well-known (lake)!'],
    ['emphasis', '**Bold**, *italic* and ~~gone~~', 'Bold, italic and gone'],
    ['underline and highlight', '++Under++ and ==**lit**==', 'Under and lit'],
    ['plus and equals signs in prose', 'C++ and C++ if a == b == c', 'C++ and C++ if a == b == c'],
    ['zero-width spaces', '\u200B**Bold**\u200B', 'Bold'],
    ['line and paragraph breaks', 'One\nTwo\n\n\n\nThree', 'One\nTwo\n\nThree'],
    ['a nested list', '- One\n  - Two\n- Three', '• One\n  • Two\n• Three'],
    ['a numbered list', '3. Three\n4. Four', '3. Three\n4. Four'],
    ['a task list', '- [x] Pack\n- [ ] Leave', '☑ Pack\n☐ Leave'],
    ['a table', 'A | B\n--|--\n1 | 2', 'A · B\n1 · 2'],
    ['a link', '[Map](https://example.com/a)', 'Map (https://example.com/a)'],
    ['a bare address', 'See https://example.com/a', 'See https://example.com/a'],
    [
      'angle brackets in prose',
      '<sigh> I <3 it & more\nthan <code red>',
      '<sigh> I <3 it & more\nthan <code red>',
    ],
    ['an indented paragraph', '\tA **long** day\\.', 'A long day.'],
    ['text shaped like a link definition', '[mood]: calm', '[mood]: calm'],
    ['a code block', '```\nif (a < b) {\n  run();\n}\n```', 'if (a < b) {\n  run();\n}'],
  ])('converts %s', (_, markdown, expectedBody) => {
    expect(convertMarkdownToPlainText(markdown)).toEqual({ heading: '', body: expectedBody });
  });

  test('separates a leading heading from the body', () => {
    expect(convertMarkdownToPlainText('\n# The *lake*\nCold')).toEqual({ heading: 'The lake', body: 'Cold' });
  });

  test('keeps a later heading in the body', () => {
    expect(convertMarkdownToPlainText('Cold\n\n# Later')).toEqual({ heading: '', body: 'Cold\n\nLater' });
  });
});

describe('convertHtmlToPlainText', () => {
  test.each([
    ['paragraphs', '<p>One</p>\n<p></p>\n<p><b>Two </b><i>three</i></p>', 'One\n\nTwo three'],
    ['a space inside an inline element', '<p>One<b> two</b></p>', 'One two'],
    ['entities', 'Fish &amp; chips &eacute;&#x1F382;', 'Fish & chips é🎂'],
    ['divisions', 'One<div>Two</div><div>Three<br></div>', 'One\nTwo\nThree'],
    ['scripts and styles', '<style>p{}</style><script>run()</script>Text', 'Text'],
  ])('converts %s', (_, html, expectedBody) => {
    expect(convertHtmlToPlainText(html).body).toBe(expectedBody);
  });
});

describe('convertRichTextToPlainText', () => {
  test('takes a leading header line as the heading', () => {
    const contents = [{ text: 'Lake\n', attributes: { line: { header: 1 } } }, { text: 'Cold' }];

    expect(convertRichTextToPlainText(JSON.stringify({ contents }))).toEqual({
      heading: 'Lake',
      body: 'Cold',
    });
  });

  test('joins the runs of one list item', () => {
    const line = { identifier: 'A', listStyle: 'bulleted', indentLevel: 1 };
    const contents = [
      { text: 'Very ', attributes: { line } },
      { text: 'cold\n', attributes: { bold: true, line } },
    ];

    expect(convertRichTextToPlainText({ contents }).body).toBe('• Very cold');
  });

  test('breaks the line at an embedded object', () => {
    const contents = [{ text: 'Before' }, { embeddedObjects: [{ type: 'photo' }] }, { text: 'After' }];

    expect(convertRichTextToPlainText({ contents }).body).toBe('Before\nAfter');
  });
});
