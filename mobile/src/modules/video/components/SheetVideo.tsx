import { videoSourceRecords } from '@muster/domain/connectors/videoSource';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { useRecord } from '@/hooks/useRecords';
import { PictureButton } from './PictureButton';
import { SourcePicture } from './SourcePicture';

/** The video of the object or drone with this id, if it has any. */
export function SheetVideo({ id }: { id: string }): ReactElement | null {
  const source = useRecord(videoSourceRecords, id);
  if (!source) return null;
  return (
    <PictureButton
      label={t('video.open', { name: source.name })}
      aspectRatio={16 / 9}
      onPress={() => router.push(`/video/${id}`)}
    >
      <SourcePicture key={id} source={source} />
    </PictureButton>
  );
}
