import { limits } from '@muster/domain/limits';
import { DOCUMENT_TYPE } from '@muster/domain/objects/attachment';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { keptFiles } from '@/services/keptFiles';
import { formatSize } from '../formatSize';
import { addAttachment } from '../writes';

interface Attach {
  photo: (file: LocalFile) => void;
  pickDocument: () => void;
}

export function useAttach(object: MapObject): Attach {
  const services = useServices();
  const { files, randomId, reportError } = services.device;
  const save = useSave();

  async function attachDocument(): Promise<void> {
    const picked = await files.pick([DOCUMENT_TYPE]);
    if (!picked) return;
    if (picked.size > limits.attachmentBytes) {
      const size = formatSize(limits.attachmentBytes);
      showToast(t('attachments.documentTooLarge', { size }), { tone: 'danger' });
      return;
    }
    const file = await keptFiles(services).keep(picked);
    await save(
      addAttachment(object, { id: randomId(), kind: 'documents', file, bytes: picked.size }),
    );
  }

  return {
    photo: (file) => save(addAttachment(object, { id: randomId(), kind: 'photos', file })),
    pickDocument: () =>
      attachDocument().catch((error: unknown) => {
        reportError(error);
        showToast(t('attachments.documentFailed'), { tone: 'danger' });
      }),
  };
}
