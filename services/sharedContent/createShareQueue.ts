import type { IncomingShare, SharedContent } from './types';

export const EMPTY_SHARE: IncomingShare = { title: '', text: '', images: [], unsupportedFileCount: 0 };

interface ShareQueue extends SharedContent {
  enqueue(share: IncomingShare): void;
}

/** Buffers shares while there is no listener, as during start-up. */
export function createShareQueue(): ShareQueue {
  const pendingShares: IncomingShare[] = [];
  let activeListener: ((share: IncomingShare) => void) | null = null;

  return {
    enqueue(share) {
      if (activeListener) activeListener(share);
      else pendingShares.push(share);
    },
    subscribe(listener) {
      activeListener = listener;
      for (const share of pendingShares.splice(0)) listener(share);
      return () => {
        if (activeListener === listener) activeListener = null;
      };
    },
  };
}
