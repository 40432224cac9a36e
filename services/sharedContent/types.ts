// OWNER: editor
export interface SharedContent {}
