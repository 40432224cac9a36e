// OWNER: transfer
export interface TransferFiles {}
