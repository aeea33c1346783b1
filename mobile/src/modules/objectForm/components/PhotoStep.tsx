import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import { CameraIcon, ImagesIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import type { PhotoSource } from '@/device/photos/types';
import { useServices } from '@/hooks/useServices';
import { PickedPhotos } from '@/modules/attachments/components/PickedPhotos';
import { keptFiles } from '@/services/keptFiles';
import type { PhotoPicker } from '../hooks/usePhotoPicker';

interface Props {
  picker: PhotoPicker;
  photos: LocalFile[];
  onAdd: (photo: LocalFile) => void;
  onRemove: (photo: LocalFile) => void;
  /** The form has come back from a kill, so the system may hold the photo that was being taken. */
  isResumed: boolean;
}

export function PhotoStep({ picker, photos, onAdd, onRemove, isResumed }: Props): ReactElement {
  const services = useServices();
  const { isPicking } = picker;

  const recover = useEffectEvent(async () => {
    const photo = await services.device.photos.recover();
    if (photo) onAdd(await keptFiles(services).keep(photo));
  });
  useEffect(() => {
    if (isResumed) recover().catch(services.device.reportError);
  }, [isResumed, services]);

  async function pick(source: PhotoSource): Promise<void> {
    const photo = await picker.pick(source);
    if (photo) onAdd(photo);
  }

  function remove(photo: LocalFile): void {
    onRemove(photo);
    keptFiles(services).discard(photo);
  }

  return (
    <>
      <ActionTiles>
        <ActionTile
          primary
          icon={CameraIcon}
          label={t('attachments.camera')}
          onPress={() => pick('camera')}
        />
        <ActionTile
          icon={ImagesIcon}
          label={t('attachments.library')}
          onPress={() => pick('library')}
        />
      </ActionTiles>
      <PickedPhotos photos={photos} onRemove={remove} />
      {isPicking && <Loading />}
      {!isPicking && photos.length === 0 && (
        <Empty
          icon={CameraIcon}
          title={t('objects.form.photoTitle')}
          message={t('objects.form.photoMessage')}
        />
      )}
    </>
  );
}
