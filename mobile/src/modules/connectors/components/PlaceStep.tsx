import { toLatLng, toPosition } from '@muster/domain/geometry/distance';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Banner } from '@/components/ui/Banner';
import { InfoIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { ShapeEditor } from '@/modules/map/components/ShapeEditor';
import type { ConnectorDraft } from '../connectorForm';

export function PlaceStep({ values: { fieldMap }, change }: ConnectorDraft): ReactElement {
  return (
    <>
      <Group inset>
        <Banner tone="info" icon={InfoIcon} message={t('connectors.placeHint')} />
      </Group>
      <ShapeEditor
        kinds={['point']}
        value={{ kind: 'point', corners: fieldMap.place ? [toPosition(fieldMap.place)] : [] }}
        onChange={({ corners: [corner] }) =>
          change({ fieldMap: { ...fieldMap, place: corner ? toLatLng(corner) : null } })
        }
      />
    </>
  );
}
