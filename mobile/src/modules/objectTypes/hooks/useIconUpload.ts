import { ICON_MEDIA_TYPES, iconFileProblem } from '@muster/domain/objectTypes/iconFile';
import { useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { describeFailure } from '@/services/failure';
import { upload } from '@/services/upload';

export interface IconUpload {
  isBusy: boolean;
  error: string | undefined;
  /** Lets the admin pick a file, and resolves to its icon key if it was accepted. */
  start: () => Promise<string | undefined>;
}

export function useIconUpload(): IconUpload {
  const services = useServices();
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function start(): Promise<string | undefined> {
    setBusy(true);
    try {
      const file = await services.device.files.pick(ICON_MEDIA_TYPES);
      const problem = file && iconFileProblem(file);
      setError(problem ?? undefined);
      if (!file || problem) return undefined;
      return (await upload<{ id: string }>(services, { path: '/icons', file })).id;
    } catch (failure) {
      setError(describeFailure(failure));
      return undefined;
    } finally {
      setBusy(false);
    }
  }

  return { isBusy, error, start };
}
