import type { Geometry } from '@muster/domain/geometry/schema';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { isWhole } from '@muster/domain/objects/visibility';
import { useMemo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { DrawnObjects } from '@/modules/map/components/DrawnObjects';
import { MapPicture } from '@/modules/map/components/MapPicture';
import { useChangeObject } from '../hooks/useChangeObject';
import { useMayEdit } from '../hooks/useMayEdit';
import { dismissNotice } from '../writes';

interface Props {
  object: MapObject;
  noticeId: string;
  geometry: Geometry;
}

/** Where the user had put an object before someone else moved it. */
export function LostShape({ object, noticeId, geometry }: Props): ReactElement {
  const changeObject = useChangeObject();
  const mayEdit = useMayEdit(object);
  const drawn = useMemo(() => [{ ...object, geometry }], [object, geometry]);
  return (
    <>
      <MapPicture fit={geometry} height={140}>
        <DrawnObjects id="lost" objects={drawn} />
      </MapPicture>
      {mayEdit && isWhole(object) && (
        <Button
          variant="outline"
          label={t('objects.notice.putBack')}
          onPress={() => changeObject(object, { ...object, geometry }, dismissNotice(noticeId))}
        />
      )}
    </>
  );
}
