import type { LocalDate } from '@/types/dates';
import type { Photo, StoredMemory } from '@/types/journal';
import { addDays } from '@/utils/dates';

import { buildStoredMemory } from './buildMemory';
import { createSeededRandom } from './createSeededRandom';

const SUBJECTS = [
  'Mira',
  'Dad',
  'Sam',
  'Grandma',
  'The neighbours',
  'Jonas',
  'Amélie',
  'Everyone',
  'The dog',
  'We',
];
const ACTIONS = [
  'walked to',
  'got lost near',
  'sketched',
  'cycled past',
  'waited at',
  'picnicked by',
  'found',
  'ran to',
];
const LOCATIONS = [
  'the harbour',
  'the old mill',
  'the market',
  'the lido',
  'the orchard',
  'the café',
  'the bridge',
];
const CIRCUMSTANCES = [
  'in the rain',
  'before breakfast',
  'at dusk',
  'in fresh snow',
  'after work',
  'with a flask of tea',
];
const PHOTO_PROBABILITY = 0.3;

interface GenerationOptions {
  count: number;
  today: LocalDate;
  /** Memories fill the days before `today` in turn, so every day has one when `count >= dayCount`. */
  dayCount: number;
  /** The mean, in characters. */
  noteLength: number;
  photos?: Photo[];
  seed?: number;
}

/** Generates a deterministic journal for the `large` preview and for benchmarks. */
export function generateMemories({
  count,
  today,
  dayCount,
  noteLength,
  photos = [],
  seed = 1,
}: GenerationOptions): StoredMemory[] {
  const getFraction = createSeededRandom(seed);
  const pickItem = <Item>(items: Item[]): Item => items[Math.floor(getFraction() * items.length)]!;
  const buildPhrase = (): string => [SUBJECTS, ACTIONS, LOCATIONS].map(pickItem).join(' ');
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(today, -index - 1));
  const dayStep = Math.max(1, Math.floor(dayCount / count));

  function buildNote(): string {
    const targetLength = noteLength * (0.5 + getFraction());
    const sentences: string[] = [];
    for (let length = 0; length < targetLength; length += sentences.at(-1)!.length + 1) {
      sentences.push(`${buildPhrase()} ${pickItem(CIRCUMSTANCES)}.`);
    }
    return sentences.join(' ');
  }

  return Array.from({ length: count }, (_, index) =>
    buildStoredMemory({
      id: `generated-${seed}-${index}`,
      date: dates[(index * dayStep) % dayCount]!,
      title: buildPhrase(),
      note: buildNote(),
      photos: photos.length > 0 && getFraction() < PHOTO_PROBABILITY ? [pickItem(photos)] : [],
    }),
  );
}
