// OWNER: resurface
export interface Notifications {}
