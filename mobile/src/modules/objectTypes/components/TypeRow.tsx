import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HouseIcon } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useUnits } from '@/hooks/useUnits';
import { TypeTile } from '@/modules/map/components/TypeIcon';
import { formatDistance } from '@/utils/formatDistance';
import { joinParts } from '@/utils/joinParts';

export function TypeRow({ type }: { type: ObjectType }): ReactElement {
  const distance = formatDistance(type.hazardRadiusM, useUnits());
  const count = Object.keys(type.fields.properties).length;
  return (
    <Row
      leading={<TypeTile type={type} />}
      title={type.name}
      detail={joinParts(
        t(`objectTypes.categories.${type.category}`),
        type.category === 'hazard' && t('objectTypes.zone', { distance }),
        count > 0 && t('objectTypes.fields.count', { count }),
      )}
      trailing={
        type.residentsMayReport && (
          <Pill tone="info" icon={HouseIcon} label={t('objectTypes.residents')} />
        )
      }
      onPress={() => router.push(`/admin/types/${type.id}`)}
    />
  );
}
