import { canDispatch } from '@muster/domain/accounts/roles';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { mayAttach } from '@muster/domain/objects/permissions';
import { isWhole } from '@muster/domain/objects/visibility';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MenuDrawer, type MenuItem } from '@/components/layouts/MenuDrawer';
import { IconButton } from '@/components/ui/IconButton';
import {
  CameraIcon,
  ClockCounterClockwiseIcon,
  DotsThreeIcon,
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
  const [open, setOpen] = useState<'menu' | 'photo' | null>(null);
  const close = (): void => setOpen(null);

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
      onPress: () => setOpen('photo'),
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
      <IconButton
        icon={DotsThreeIcon}
        label={t('common.moreActions')}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && <MenuDrawer title={title} items={items} onClose={close} />}
      {open === 'photo' && <PhotoSourceMenu onPick={attach.photo} onClose={close} />}
    </>
  );
}
