// OWNER: sync
export interface TokenStore {}
