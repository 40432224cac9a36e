// OWNER: transfer
import type { TransferFiles } from '@/services/transferFiles/types';

export function createTransferFilesStandIn(): TransferFiles {
  return {};
}
