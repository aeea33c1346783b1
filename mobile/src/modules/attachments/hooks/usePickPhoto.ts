import { Linking } from 'react-native';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import type { PhotoSource } from '@/device/photos/types';
import { useServices } from '@/hooks/useServices';
import { keptFiles } from '@/services/keptFiles';

/** Gives a photo that is ready for the outbox. On null the user cancelled, or was told why not. */
export function usePickPhoto(): (source: PhotoSource) => Promise<LocalFile | null> {
  const services = useServices();
  const { photos, reportError } = services.device;

  return async (source) => {
    if (source === 'camera' && (await photos.requestCamera()) !== 'granted') {
      const action = { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
      showToast(t('attachments.cameraDenied'), { tone: 'danger', action });
      return null;
    }
    try {
      const photo = await photos.pick(source);
      return photo && (await keptFiles(services).keep(photo));
    } catch (error) {
      reportError(error);
      showToast(t('attachments.photoFailed'), { tone: 'danger' });
      return null;
    }
  };
}
