import { waitForNextTask } from '../waitForNextTask';
import { TransferCancelledError } from './errors';

const ITEMS_BETWEEN_YIELDS = 250;

export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new TransferCancelledError();
}

/** Lets the UI render and receive a press on Cancel, then throws if `signal` is aborted. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await waitForNextTask();
  throwIfCancelled(signal);
}

/** `Array.prototype.forEach` for long inputs: yields to the event loop at intervals. */
export async function forEachCancellable<Item>(
  items: readonly Item[],
  signal: AbortSignal | undefined,
  visitItem: (item: Item, index: number) => void | Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % ITEMS_BETWEEN_YIELDS === 0) await yieldToEventLoop(signal);
    await visitItem(item, index);
  }
}

/** Resolves with `task`, or rejects as soon as `signal` is aborted. `task` itself keeps running. */
export function waitUnlessCancelled<Result>(task: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    signal.addEventListener('abort', () => reject(new TransferCancelledError()));
    task.then(resolve, reject);
  });
}
