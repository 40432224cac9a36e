// OWNER: places
export interface Maps {}
