import { videoSourceRecords } from '@muster/domain/connectors/videoSource';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { VideoCameraSlashIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { useIsFirstSync } from '@/hooks/useFreshness';
import { useRecord } from '@/hooks/useRecords';
import { FullScreenVideo } from '../components/FullScreenVideo';

export function VideoScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useRecord(videoSourceRecords, id);
  const isFirstSync = useIsFirstSync();
  if (source) return <FullScreenVideo source={source} />;
  return (
    <Screen title={t('video.title')}>
      {isFirstSync ? (
        <Loading />
      ) : (
        <Empty
          icon={VideoCameraSlashIcon}
          title={t('video.gone')}
          message={t('video.goneMessage')}
        />
      )}
    </Screen>
  );
}
