// OWNER: editor
export interface PhotoPicker {}
