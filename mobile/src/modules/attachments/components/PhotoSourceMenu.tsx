import type { ReactElement } from 'react';
import { MenuDrawer } from '@/components/layouts/MenuDrawer';
import { CameraIcon, ImagesIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import type { PhotoSource } from '@/device/photos/types';
import { usePickPhoto } from '../hooks/usePickPhoto';

interface Props {
  onPick: (photo: LocalFile) => void;
  onClose: () => void;
}

export function PhotoSourceMenu({ onPick, onClose }: Props): ReactElement {
  const pickPhoto = usePickPhoto();

  async function pick(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto(source);
    if (photo) onPick(photo);
  }

  return (
    <MenuDrawer
      title={t('attachments.addPhoto')}
      onClose={onClose}
      items={[
        { icon: CameraIcon, label: t('attachments.camera'), onPress: () => pick('camera') },
        { icon: ImagesIcon, label: t('attachments.library'), onPress: () => pick('library') },
      ]}
    />
  );
}
