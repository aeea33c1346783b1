import { objectRecords } from '@muster/domain/objects/mapObject';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { useState, type ReactElement } from 'react';
import { useConfirm } from '@/components/layouts/Confirmation';
import { MenuDrawer } from '@/components/layouts/MenuDrawer';
import { IconButton } from '@/components/ui/IconButton';
import {
  ArchiveIcon,
  ArrowCounterClockwiseIcon,
  DotsThreeIcon,
  TrashIcon,
} from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useServices } from '@/hooks/useServices';

interface Props {
  type: ObjectType;
  onDeleted: () => void;
}

export function TypeMenu({ type: { id, name, archived }, onDeleted }: Props): ReactElement {
  const { records } = useServices();
  const confirm = useConfirm();
  const [isOpen, setOpen] = useState(false);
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

  return (
    <>
      <IconButton
        icon={DotsThreeIcon}
        label={t('common.moreActions')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MenuDrawer
          title={name}
          onClose={() => setOpen(false)}
          items={[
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
            records.all(objectRecords).every(({ typeId }) => typeId !== id) && {
              icon: TrashIcon,
              label: t('common.delete'),
              destructive: true,
              onPress: remove,
            },
          ]}
        />
      )}
    </>
  );
}
