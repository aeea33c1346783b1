import { mayPin, mayRemove, type Post } from '@muster/domain/boards/post';
import { type ReactElement } from 'react';
import { MenuButton } from '@/components/layouts/MenuButton';
import { PushPinIcon, TrashIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useLeave } from '@/hooks/useLeave';
import { useMe } from '@/hooks/useMe';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useServices } from '@/hooks/useServices';
import { archivePath } from '../hooks/useBoard';

export function PostMenu({ post }: { post: Post }): ReactElement | null {
  const { id, title, scope, pinned } = post;
  const { queries } = useServices();
  const me = useMe();
  const confirm = useConfirm();
  const leave = useLeave();
  const pinning = useOnlineAction((api) => api.patch(`/posts/${id}`, { pinned: !pinned }));
  const removal = useOnlineAction(async (api) => {
    await api.delete(`/posts/${id}`);
    leave();
    await queries.invalidateQueries({ queryKey: [archivePath(scope)] });
  });

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('boards.removePostTitle', { title }),
      message: t('boards.removePostMessage'),
      action: t('common.remove'),
    });
    if (isConfirmed) removal.mutate();
  }

  const items = [
    mayPin(me, post) && {
      icon: PushPinIcon,
      label: t(pinned ? 'boards.unpin' : 'boards.pin'),
      onPress: () => pinning.mutate(),
    },
    mayRemove(me, post, post) && {
      icon: TrashIcon,
      label: t('boards.removePost'),
      destructive: true,
      onPress: remove,
    },
  ];

  return <MenuButton title={title} items={items} />;
}
