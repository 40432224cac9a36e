import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Omission } from '@/types/drafts';
import type { OperationError } from '@/utils/errors';

/** Why a share made no draft: a failed write, or what was left out of it. */
export type ShareFailure = { error: OperationError } | { omissions: Omission[] };

interface SharesState {
  /** The shares that are still being stored. */
  pendingCount: number;
  /** The drafts made from shares that no Editor has opened yet, in order of arrival. */
  unopenedDraftIds: string[];
  /** Kept after its dismissal, for the sheet's exit transition. */
  lastFailure: ShareFailure | null;
  isFailureDismissed: boolean;
}

const initialState: SharesState = {
  pendingCount: 0,
  unopenedDraftIds: [],
  lastFailure: null,
  isFailureDismissed: false,
};

export const sharesSlice = createSlice({
  name: 'shares',
  initialState,
  reducers: {
    shareReceived(state) {
      state.pendingCount += 1;
    },
    shareStored(state, { payload: draftId }: PayloadAction<string>) {
      state.pendingCount -= 1;
      state.unopenedDraftIds.push(draftId);
    },
    shareFailed(state, action: PayloadAction<ShareFailure>) {
      state.pendingCount -= 1;
      state.lastFailure = action.payload;
      state.isFailureDismissed = false;
    },
    shareOpened(state, { payload: draftId }: PayloadAction<string>) {
      state.unopenedDraftIds = state.unopenedDraftIds.filter((id) => id !== draftId);
    },
    shareFailureDismissed(state) {
      state.isFailureDismissed = true;
    },
  },
});

export const { shareFailed, shareFailureDismissed, shareOpened, shareReceived, shareStored } =
  sharesSlice.actions;
