import { countEligibleIds, getShuffleMemory, pickRandomMemory } from '@/services/database/shuffleQueries';
import type { MemorySummary } from '@/types/journal';

import type { AppThunk } from '../../types';
import { cardDealt } from './shuffleSlice';

export interface ShuffleCard {
  /** Differs between consecutive deals, also of the same memory. */
  key: string;
  requestIndex: number;
  memory: MemorySummary;
  /** The eligible memories shown in the current round, this one included. */
  seenCount: number;
}

/** Picks an unseen memory. When none is left, a new round starts with any memory but the previous one. */
function dealMemory(): AppThunk<Promise<MemorySummary | null>> {
  return async (dispatch, getState, { database, random }) => {
    const { shuffle, today } = getState();
    const pickMemory = (excludedIds: string[]): Promise<MemorySummary | null> =>
      pickRandomMemory(database, random, today.date, excludedIds);

    const unseenMemory = await pickMemory(shuffle.seenIds);
    // The last pick excludes nothing, for a journal with one eligible memory.
    const memory = unseenMemory ?? (await pickMemory(shuffle.seenIds.slice(-1))) ?? (await pickMemory([]));
    if (memory) dispatch(cardDealt({ seenIds: [...(unseenMemory ? shuffle.seenIds : []), memory.id] }));
    return memory;
  };
}

/**
 * Returns the card on top of the deck, or null if no memory is eligible. Deals a new one after `cardRequested`,
 * and when the current memory was deleted, muted or moved to today.
 */
export function loadShuffleCard(): AppThunk<Promise<ShuffleCard | null>> {
  return async (dispatch, getState, { database }) => {
    const { shuffle, today } = getState();
    const currentId = shuffle.dealtRequestIndex === shuffle.requestIndex ? shuffle.seenIds.at(-1) : undefined;
    const currentMemory = currentId ? await getShuffleMemory(database, today.date, currentId) : null;
    const memory = currentMemory ?? (await dispatch(dealMemory()));
    if (!memory) return null;
    const seenCount = await countEligibleIds(database, today.date, getState().shuffle.seenIds);
    const { requestIndex } = shuffle;
    return { key: `${requestIndex}/${memory.id}`, requestIndex, memory, seenCount };
  };
}
