import { useState, type ReactElement } from 'react';
import { MenuDrawer } from '@/components/layouts/MenuDrawer';
import { IconButton } from '@/components/ui/IconButton';
import { CameraIcon, ImagesIcon, MapPinIcon, PaperclipIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import type { PhotoSource } from '@/device/photos/types';
import { ObjectPicker } from '@/modules/incidents/components/ObjectPicker';

interface Props {
  onPhoto: (source: PhotoSource) => void;
  onObject: (objectId: string) => void;
}

export function AttachButton({ onPhoto, onObject }: Props): ReactElement {
  const [drawer, setDrawer] = useState<'menu' | 'objects' | null>(null);
  const close = (): void => setDrawer(null);
  return (
    <>
      <IconButton
        icon={PaperclipIcon}
        color="muted"
        label={t('chat.attach')}
        onPress={() => setDrawer('menu')}
      />
      {drawer === 'menu' && (
        <MenuDrawer
          title={t('chat.attach')}
          onClose={close}
          items={[
            { icon: CameraIcon, label: t('attachments.camera'), onPress: () => onPhoto('camera') },
            {
              icon: ImagesIcon,
              label: t('attachments.library'),
              onPress: () => onPhoto('library'),
            },
            {
              icon: MapPinIcon,
              label: t('chat.attachObject'),
              onPress: () => setDrawer('objects'),
            },
          ]}
        />
      )}
      {drawer === 'objects' && (
        <ObjectPicker title={t('chat.attachObject')} onPick={onObject} onClose={close} />
      )}
    </>
  );
}
