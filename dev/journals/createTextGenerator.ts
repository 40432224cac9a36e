import { LANGUAGES } from '@/constants/languages';
import { getBundledEvents } from '@/services/worldEvents/getBundledEvents';
import { MONTH_DAYS } from '@/utils/dates';

const VOCABULARY_SIZE = 100_000;
const CORPUS_WORD_COUNT = 500_000;
const MEAN_SENTENCE_WORD_COUNT = 12;

/** Returns an index below `count`, with a probability that is inversely proportional to its rank (Zipf's law). */
export function pickZipfIndex(count: number, getFraction: () => number): number {
  return Math.floor((count + 1) ** getFraction()) - 1;
}

/** Returns the words of the bundled world events: the English ones by frequency, then the other languages'. */
function getBundledWords(): string[] {
  const words = LANGUAGES.flatMap((language) => {
    const counts = new Map<string, number>();
    for (const { text } of MONTH_DAYS.flatMap((monthDay) => getBundledEvents(monthDay, language))) {
      for (const word of text.match(/[\p{L}’]+/gu) ?? []) counts.set(word, (counts.get(word) ?? 0) + 1);
    }
    return [...counts].sort((first, second) => second[1] - first[1]).map(([word]) => word);
  });
  return [...new Set(words)];
}

/** Returns `VOCABULARY_SIZE` words, the most frequent first. Those past the real ones join two halves of real words. */
function buildVocabulary(getFraction: () => number): string[] {
  const realWords = getBundledWords();
  const pickWord = (): string => realWords[Math.floor(getFraction() * realWords.length)]!;
  const vocabulary = new Set(realWords);
  while (vocabulary.size < VOCABULARY_SIZE) {
    const [first, second] = [pickWord(), pickWord()];
    vocabulary.add(first.slice(0, first.length / 2) + second.slice(second.length / 2));
  }
  return [...vocabulary];
}

/** Returns a function that gives about `length` characters with the letter and word frequencies of real text. */
export function createTextGenerator(getFraction: () => number): (length: number) => string {
  const vocabulary = buildVocabulary(getFraction);
  const corpus = Array.from({ length: CORPUS_WORD_COUNT }, () => {
    const word = vocabulary[pickZipfIndex(vocabulary.length, getFraction)]!;
    return getFraction() < 1 / MEAN_SENTENCE_WORD_COUNT ? `${word}.` : word;
  }).join(' ');
  return (length) => {
    const startIndex = corpus.indexOf(' ', getFraction() * (corpus.length - length)) + 1;
    return corpus.slice(startIndex, corpus.indexOf(' ', startIndex + length));
  };
}
