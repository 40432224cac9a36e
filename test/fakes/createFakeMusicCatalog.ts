const SONGS = [
  { id: 'catalog-1', title: 'Slow Harbour', artist: 'The Lanterns', artworkUrl: null, url: null },
  { id: 'catalog-2', title: 'Thin Air', artist: 'Col Choir', artworkUrl: null, url: null },
];

export function createFakeMusicCatalog() {
  return {
    search: jest.fn(async (term: string) => SONGS.filter(({ title }) => title.toLowerCase().includes(term))),
    previewUrl: jest.fn(async (id: string) => `https://music.example/${id}.m4a`),
    createPlaylist: jest.fn(async () => {}),
  };
}
