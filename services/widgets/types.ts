// OWNER: surfaces
export interface Widgets {}
