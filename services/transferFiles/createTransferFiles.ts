// OWNER: transfer
import type { TransferFiles } from './types';

export function createTransferFiles(): TransferFiles {
  return {};
}
