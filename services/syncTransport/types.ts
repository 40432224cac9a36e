// OWNER: sync
export interface SyncTransport {}
