// OWNER: events
export interface WorldEvents {}
