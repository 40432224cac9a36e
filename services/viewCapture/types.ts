// OWNER: resurface
export interface ViewCapture {}
