import { editNoticeRecords, type EditNotice } from '@muster/domain/objects/history';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ArrowsLeftRightIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';

function NoticeRow({ objectId, editorName, createdAt }: EditNotice): ReactElement {
  const object = useRecord(objectRecords, objectId);
  return (
    <Row
      icon={ArrowsLeftRightIcon}
      iconColor="pending"
      title={t('objects.notice.replaced', { name: editorName })}
      detail={joinParts(object?.title, formatMoment(createdAt))}
      onPress={() => router.push(`/objects/${objectId}`)}
    />
  );
}

export function EditNoticeRows(): ReactElement[] {
  return useRecords(editNoticeRecords).map((notice) => <NoticeRow key={notice.id} {...notice} />);
}
