import { useMemo, type ReactElement } from 'react';
import { t } from '@/configs/translations';
import { PIN_LOOK } from '../drawing/marker';
import { useSelection } from '../hooks/useSelection';
import { MapMarkers } from './MapMarkers';

const PIN = { ...PIN_LOOK, id: 'pin', isSelected: true };

export function DroppedPin(): ReactElement {
  const selection = useSelection();
  const place = selection?.kind === 'place' ? selection.place : null;
  const markers = useMemo(
    () => (place ? [{ ...PIN, ...place, title: t('map.place.title') }] : []),
    [place],
  );
  return <MapMarkers id="dropped-pin" level="selection" markers={markers} />;
}
