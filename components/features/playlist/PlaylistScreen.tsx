// OWNER: songs
import type { ReactNode } from 'react';

export function PlaylistScreen(): ReactNode {
  return null;
}
