import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';

import type { MapTilesState } from './useMapTiles';

/** Takes the place of a map whose tiles are unpacking or failed to unpack. */
export function MapTilesStatus({
  errorCode,
  retry,
  isCompact,
}: MapTilesState & { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation('places');
  if (errorCode === null) return <LoadingState message={t('tiles.loading')} />;
  return (
    <ErrorState
      title={t('tiles.errorTitle')}
      message={t(`tiles.${errorCode}`)}
      onAction={retry}
      isCompact={isCompact}
    />
  );
}
