import { useState } from 'react';
import type { LocalFile } from '@/device/files/types';
import type { PhotoSource } from '@/device/photos/types';
import { usePickPhoto } from '@/modules/attachments/hooks/usePickPhoto';

export interface PhotoPicker {
  /** A photo takes a moment to prepare, and a form that was saved meanwhile would go without it. */
  isPicking: boolean;
  pick: (source: PhotoSource) => Promise<LocalFile | null>;
}

export function usePhotoPicker(): PhotoPicker {
  const pickPhoto = usePickPhoto();
  const [isPicking, setPicking] = useState(false);

  async function pick(source: PhotoSource): Promise<LocalFile | null> {
    if (isPicking) return null;
    setPicking(true);
    return pickPhoto(source).finally(() => setPicking(false));
  }

  return { isPicking, pick };
}
