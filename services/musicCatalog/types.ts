// OWNER: songs
export interface MusicCatalog {}
