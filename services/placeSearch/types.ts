// OWNER: places
export interface PlaceSearch {}
