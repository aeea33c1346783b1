import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { useMemo } from 'react';
import type { MapImage } from '@/device/map/types';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { MARKER_ASSETS } from '../drawing/markerAssets';
import { isUploadedIcon, uploadedIconUrl } from '../drawing/uploadedIcons';
import { imageName } from '../drawing/marker';

const BUNDLED_SCALE = 3;
/** Fits the server's 96 pixels inside a marker's disc. */
const UPLOADED_SCALE = 96 / 22;

/** The bundled markers, and the icons that departments uploaded for their types. */
export function useMapImages(): Record<string, MapImage> {
  const { apiUrl } = useServices().device;
  const types = useRecords(objectTypeRecords);

  return useMemo(() => {
    const images: Record<string, MapImage> = {};
    for (const [key, image] of Object.entries(MARKER_ASSETS)) {
      images[imageName(key)] = { image, scale: BUNDLED_SCALE, sdf: true };
    }
    for (const key of types.map(({ iconKey }) => iconKey).filter(isUploadedIcon)) {
      const image = { uri: uploadedIconUrl(apiUrl, key) };
      images[imageName(key)] = { image, scale: UPLOADED_SCALE };
    }
    return images;
  }, [apiUrl, types]);
}
