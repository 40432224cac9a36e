import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { type MapTiles, useGetMapTilesQuery } from '@/store/api/placeEndpoints';
import type { OperationError } from '@/utils/errors';

export interface MapTilesState {
  /** Null while the tiles unpack, and after a failure. */
  tiles: MapTiles | null;
  errorCode: OperationError['code'] | null;
  retry: () => void;
}

/** Unpacks the tiles of the current colour scheme, and again if the system cleared the cache in the background. */
export function useMapTiles(): MapTilesState {
  const { lifecycle } = useServices();
  const { colorScheme } = useTheme();
  const { data, error, isFetching, refetch } = useGetMapTilesQuery(colorScheme, {
    refetchOnMountOrArgChange: true,
  });

  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state === 'active') void refetch();
      }),
    [lifecycle, refetch],
  );

  const failureCode = error?.code === 'storageFull' ? 'storageFull' : 'unknown';
  return {
    tiles: error ? null : (data ?? null),
    errorCode: error && !isFetching ? failureCode : null,
    retry: () => void refetch(),
  };
}
