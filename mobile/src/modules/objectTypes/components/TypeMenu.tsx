import { objectRecords } from '@muster/domain/objects/mapObject';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { type ReactElement } from 'react';
import { MenuButton } from '@/components/layouts/MenuButton';
import { ArchiveIcon, ArrowCounterClockwiseIcon, TrashIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useRecords } from '@/hooks/useRecords';

interface Props {
  type: ObjectType;
  onDeleted: () => void;
}

export function TypeMenu({ type: { id, name, archived }, onDeleted }: Props): ReactElement {
  const confirm = useConfirm();
  const isUsed = useRecords(objectRecords).some(({ typeId }) => typeId === id);
  const archiving = useOnlineAction((api, isArchived: boolean) =>
    api.patch(`/object-types/${id}`, { archived: isArchived }),
  );
  const deletion = useOnlineAction(async (api) => {
    await api.delete(`/object-types/${id}`);
    onDeleted();
  });

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('objectTypes.deleteTitle', { name }),
      message: t('objectTypes.deleteMessage'),
      action: t('common.delete'),
    });
    if (isConfirmed) deletion.mutate();
  }

  const items = [
    archived && {
      icon: ArrowCounterClockwiseIcon,
      label: t('objectTypes.restore'),
      onPress: () => archiving.mutate(false),
    },
    !archived && {
      icon: ArchiveIcon,
      label: t('objectTypes.archive'),
      detail: t('objectTypes.archiveDetail'),
      onPress: () => archiving.mutate(true),
    },
    !isUsed && {
      icon: TrashIcon,
      label: t('common.delete'),
      destructive: true,
      onPress: remove,
    },
  ];
  return <MenuButton title={name} items={items} />;
}
