import type { ImportFile } from '@muster/domain/imports/import';
import { limits } from '@muster/domain/limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FileArrowUpIcon } from '@/components/ui/icons';
import { PickerBox } from '@/components/ui/PickerBox';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { CallFailure, describeFailure } from '@/services/failure';
import { upload } from '@/services/upload';
import { ProgressBar } from './ProgressBar';

interface Props {
  value: ImportFile | undefined;
  onChange: (file: ImportFile) => void;
  isMissing: boolean;
}

/** Uploads the file as soon as it is picked. */
export function FileField({ value, onChange, isMissing }: Props): ReactElement {
  const services = useServices();
  const [sentShare, setSentShare] = useState<number>();

  const sending = useMutation({
    async mutationFn() {
      // Phones know no media type for GeoJSON or KML, so a filter would grey those files out.
      const file = await services.device.files.pick();
      if (!file) return;
      if (file.size > limits.importBytes) {
        throw new CallFailure(413, { code: 'too_large', message: t('imports.fileTooLarge') });
      }
      setSentShare(0);
      const stored = await upload<ImportFile>(services, {
        path: '/import-files',
        file,
        onUploadProgress: ({ progress = 0 }) => setSentShare(progress),
      });
      onChange(stored);
    },
    onMutate: () => setSentShare(undefined),
  });

  if (sending.isPending && sentShare !== undefined) {
    return <ProgressBar label={t('imports.uploading')} share={sentShare} />;
  }
  const missing = isMissing ? t('imports.fileMissing') : undefined;
  return (
    <PickerBox
      icon={FileArrowUpIcon}
      label={t('imports.file')}
      placeholder={t('imports.chooseFile')}
      hint={t('imports.fileHint')}
      error={sending.error ? describeFailure(sending.error) : missing}
      text={value?.name}
      onOpen={() => sending.mutate()}
    />
  );
}
