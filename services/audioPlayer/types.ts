// OWNER: songs
export interface AudioPlayer {}
