// OWNER: sync
export interface Connectivity {}
