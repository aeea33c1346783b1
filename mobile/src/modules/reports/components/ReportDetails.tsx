import { limits } from '@muster/domain/limits';
import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import { useServices } from '@/hooks/useServices';
import { PhotoStep } from '@/modules/objectForm/components/PhotoStep';
import type { PhotoPicker } from '@/modules/objectForm/hooks/usePhotoPicker';
import { keptFiles } from '@/services/keptFiles';
import type { ReportDrafting } from '../hooks/useReportDraft';

interface Props {
  drafting: ReportDrafting;
  photoPicker: PhotoPicker;
}

export function ReportDetails({ drafting, photoPicker }: Props): ReactElement {
  const { draft, update, isResumed } = drafting;
  const { notes, photos } = draft;
  const services = useServices();

  function add(photo: LocalFile): void {
    if (photos.length < limits.photosPerReport) return update({ photos: [...photos, photo] });
    keptFiles(services).discard(photo);
    showToast(t('reports.form.photoLimit', { count: limits.photosPerReport }), { tone: 'info' });
  }

  return (
    <>
      <TextField
        multiline
        label={t('reports.form.notes')}
        hint={t('reports.form.notesHint')}
        maxLength={limits.notesLength}
        value={notes}
        onChangeText={(text) => update({ notes: text })}
      />
      <PhotoStep
        picker={photoPicker}
        photos={photos}
        isResumed={isResumed}
        onAdd={add}
        onRemove={(photo) => update({ photos: photos.filter((each) => each !== photo) })}
      />
    </>
  );
}
