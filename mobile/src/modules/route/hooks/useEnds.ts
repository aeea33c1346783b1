import { latLngSchema, type LatLng } from '@muster/domain/geometry/schema';
import { anchorsOf } from '@muster/domain/map/anchors';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { t } from '@/configs/translations';
import { useRecord } from '@/hooks/useRecords';
import { useStored } from '@/hooks/useStored';
import { myLocationStore } from '@/store/myLocation';

export type Side = 'from' | 'to';
export type End = LatLng & { title: string };

export interface Ends extends Record<Side, End | undefined> {
  /** The end that a tap on the map sets. */
  picking: Side | undefined;
  pick: (side: Side | undefined) => void;
  setEnd: (side: Side, end: End) => void;
}

export function endAt({ lat, lng }: LatLng, title: string): End {
  return { lat, lng, title };
}

function useLinkedDestination(): End | undefined {
  const { objectId, lat, lng, title } = useLocalSearchParams<Record<string, string>>();
  const object = useRecord(objectRecords, objectId);
  return useMemo(() => {
    const place = object
      ? anchorsOf(object.geometry)[0]
      : latLngSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data;
    return place && endAt(place, object?.title ?? (title || t('route.pickedPoint')));
  }, [object, lat, lng, title]);
}

export function useEnds(): Ends {
  const linked = useLinkedDestination();
  const [chosen, setChosen] = useState<Partial<Record<Side, End>>>({});
  const [asked, pick] = useState<Side>();
  const { from, to = linked } = chosen;

  // Only the first fix is taken: my position goes to the server on my tap, and never as I move.
  const firstFix = useStored(myLocationStore, ({ fix }) => (from ? null : fix));
  if (firstFix) setChosen({ ...chosen, from: endAt(firstFix, t('route.myPosition')) });

  const missing = (['to', 'from'] as const).find((side) => !{ from, to }[side]);
  return {
    from,
    to,
    picking: asked ?? missing,
    pick,
    setEnd(side, end) {
      setChosen((before) => ({ ...before, [side]: end }));
      pick(undefined);
    },
  };
}
