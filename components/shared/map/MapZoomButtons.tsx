import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import type { Camera } from '@/types/places';
import { clampZoom } from '@/utils/mapGeometry';

interface MapZoomButtonsProps {
  camera: Camera;
  onMove: (camera: Camera) => void;
}

/** The single-finger and screen-reader alternative to a pinch. */
export function MapZoomButtons({ camera, onMove }: MapZoomButtonsProps): ReactNode {
  const { t } = useTranslation('places');
  const changeZoom = (change: number): void => onMove({ ...camera, zoom: clampZoom(camera.zoom + change) });
  return (
    <>
      <IconButton
        icon="zoom-in"
        label={t('map.zoomIn')}
        isDisabled={camera.zoom >= MAX_ZOOM}
        onPress={() => changeZoom(1)}
      />
      <IconButton
        icon="zoom-out"
        label={t('map.zoomOut')}
        isDisabled={camera.zoom <= MIN_ZOOM}
        onPress={() => changeZoom(-1)}
      />
    </>
  );
}
