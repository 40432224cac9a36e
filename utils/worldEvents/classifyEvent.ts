import categoryKeywords from '@/assets/world-events/category-keywords.json';
import type { BuiltInCategoryKey } from '@/types/journal';

const CATEGORY_BY_KEYWORD = new Map(
  Object.entries(categoryKeywords).flatMap(([category, keywords]) =>
    keywords.map((keyword) => [keyword, category as BuiltInCategoryKey] as const),
  ),
);

/** Keywords hold only lower-case letters and spaces, so they need no escaping. */
const KEYWORDS_BY_LENGTH = [...CATEGORY_BY_KEYWORD.keys()].sort(
  (first, second) => second.length - first.length,
);
const KEYWORD_PATTERN = new RegExp(`\\b(${KEYWORDS_BY_LENGTH.join('|')})s?\\b`, 'g');

/** Returns the category with the most keywords in `englishText`. A tie goes to the earliest match. */
export function classifyEvent(englishText: string): BuiltInCategoryKey {
  const matchCounts = new Map<BuiltInCategoryKey, number>();
  for (const [, keyword] of englishText.toLowerCase().matchAll(KEYWORD_PATTERN)) {
    const category = CATEGORY_BY_KEYWORD.get(keyword!)!;
    matchCounts.set(category, (matchCounts.get(category) ?? 0) + 1);
  }
  // A Map iterates in insertion order, which is the order of first matches.
  const maxCount = Math.max(...matchCounts.values());
  return [...matchCounts.keys()].find((category) => matchCounts.get(category) === maxCount) ?? 'history';
}
