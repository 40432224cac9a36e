import { Marked, type TokenizerAndRendererExtension } from 'marked';

import { convertHtmlToPlainText, escapeLiteralLessThan } from './html';
import type { PlainText } from './plainText';

/** Day One's `++underline++` and `==highlight==`. */
const dayOneEmphasis: TokenizerAndRendererExtension = {
  name: 'dayOneEmphasis',
  level: 'inline',
  start: (source) => source.search(/\+\+|==/),
  tokenizer(source) {
    const [raw, , text] = /^(\+\+|==)(?![\s+=])(.*?\S)\1/.exec(source) ?? [];
    return raw && text ? { type: 'dayOneEmphasis', raw, tokens: this.lexer.inlineTokens(text) } : undefined;
  },
  renderer(token) {
    return this.parser.parseInline(token.tokens ?? []);
  },
};

const markdownParser = new Marked({
  breaks: true,
  extensions: [dayOneEmphasis],
  tokenizer: {
    // In a journal an indented line is prose, and "[note]: text" is text to keep.
    code: () => undefined,
    def: () => undefined,
    // Block HTML would swallow the line breaks and Markdown that follow it; tags still parse inline.
    html: () => undefined,
  },
  renderer: { html: ({ text }) => escapeLiteralLessThan(text) },
});

export function convertMarkdownToPlainText(markdown: string): PlainText {
  return convertHtmlToPlainText(markdownParser.parse(markdown.replace(/\u200B/g, ''), { async: false }));
}
