/** A sound plays until its signal aborts. */
export function createFakeAudioPlayer() {
  const playingUris = new Set<string>();
  return {
    getPlayingUris: () => [...playingUris],
    async play(uri: string, signal: AbortSignal) {
      playingUris.add(uri);
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      playingUris.delete(uri);
    },
  };
}
