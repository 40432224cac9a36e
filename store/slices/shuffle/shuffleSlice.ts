import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ShuffleState {
  /** The memories shown in the current round, in order. The last one is on screen. */
  seenIds: string[];
  /** How many times the user has asked for another card since launch. */
  requestIndex: number;
  /** The `requestIndex` for which the last of `seenIds` was dealt. */
  dealtRequestIndex: number | null;
}

const initialState: ShuffleState = { seenIds: [], requestIndex: 0, dealtRequestIndex: null };

export const shuffleSlice = createSlice({
  name: 'shuffle',
  initialState,
  reducers: {
    /** Has no effect while the previous request is pending, so that no card is counted without being shown. */
    cardRequested(state) {
      if (state.dealtRequestIndex === state.requestIndex) state.requestIndex += 1;
    },
    cardDealt: ({ requestIndex }, action: PayloadAction<{ seenIds: string[] }>) => ({
      seenIds: action.payload.seenIds,
      requestIndex,
      dealtRequestIndex: requestIndex,
    }),
  },
});

export const { cardDealt, cardRequested } = shuffleSlice.actions;
