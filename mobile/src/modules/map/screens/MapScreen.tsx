import { objectRecords } from '@muster/domain/objects/mapObject';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import { MapTrifoldIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useRecords } from '@/hooks/useRecords';

export function MapScreen(): ReactElement {
  const objects = useRecords(objectRecords);
  return (
    <Screen title={t('common.map')} kind="tab" body="fixed">
      <List
        items={objects}
        empty={{ icon: MapTrifoldIcon, title: t('map.empty') }}
        renderItem={({ title }) => <Row title={title} />}
      />
    </Screen>
  );
}
