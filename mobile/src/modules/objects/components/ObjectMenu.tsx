import { canDispatch } from '@muster/domain/accounts/roles';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { mayAttach } from '@muster/domain/objects/permissions';
import { isWhole } from '@muster/domain/objects/visibility';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MenuButton } from '@/components/layouts/MenuButton';
import type { MenuItem } from '@/components/layouts/MenuDrawer';
import {
  CameraIcon,
  ClockCounterClockwiseIcon,
  FilePdfIcon,
  PencilSimpleIcon,
  SirenIcon,
  TrashIcon,
} from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { PhotoSourceMenu } from '@/modules/attachments/components/PhotoSourceMenu';
import { useAttach } from '@/modules/attachments/hooks/useAttach';
import { useDeleteObject } from '../hooks/useDeleteObject';
import { useMayEdit } from '../hooks/useMayEdit';

interface Props {
  object: MapObject;
  /** Leads from the sheet to the detail, or back to the map. */
  firstItem: MenuItem;
  onDeleted: () => void;
}

export function ObjectMenu({ object, firstItem, onDeleted }: Props): ReactElement {
  const { id, title } = object;
  const me = useMe();
  const mayEdit = useMayEdit(object);
  const attach = useAttach(object);
  const deletion = useDeleteObject(object);
  const [isPickingPhoto, setPickingPhoto] = useState(false);

  const items: (MenuItem | false)[] = [
    firstItem,
    mayEdit && {
      icon: PencilSimpleIcon,
      label: t('common.edit'),
      onPress: () => router.push(`/objects/${id}/edit`),
    },
    mayAttach(me, object) && {
      icon: CameraIcon,
      label: t('attachments.addPhoto'),
      onPress: () => setPickingPhoto(true),
    },
    mayAttach(me, object) && {
      icon: FilePdfIcon,
      label: t('attachments.addDocument'),
      onPress: attach.pickDocument,
    },
    canDispatch(me) && {
      icon: SirenIcon,
      label: t('objects.newIncident'),
      onPress: () => router.push(`/incidents/new?objectId=${id}`),
    },
    isWhole(object) && {
      icon: ClockCounterClockwiseIcon,
      label: t('objects.history.title'),
      onPress: () => router.push(`/objects/${id}/history`),
    },
    mayEdit && {
      icon: TrashIcon,
      label: deletion.label,
      destructive: true,
      onPress: async () => (await deletion.ask()) && onDeleted(),
    },
  ];

  return (
    <>
      <MenuButton title={title} items={items} />
      {isPickingPhoto && (
        <PhotoSourceMenu onPick={attach.photo} onClose={() => setPickingPhoto(false)} />
      )}
    </>
  );
}
