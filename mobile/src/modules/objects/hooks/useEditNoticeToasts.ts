import { editNoticeRecords } from '@muster/domain/objects/history';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useRecords } from '@/hooks/useRecords';

/** Points to each notice when it arrives, and at every start until the user has dismissed it. */
export function useEditNoticeToasts(): void {
  const notices = useRecords(editNoticeRecords);
  const pathname = usePathname();
  const announcedIds = useRef(new Set<string>());

  useEffect(() => {
    const notice = notices.find(({ id }) => !announcedIds.current.has(id));
    if (!notice) return;
    announcedIds.current.add(notice.id);
    const route = `/objects/${notice.objectId}`;
    if (pathname === route) return;
    showToast(t('objects.notice.replaced', { name: notice.editorName }), {
      tone: 'info',
      action: {
        label: t('objects.notice.review'),
        onPress: () => router.navigate(route),
      },
    });
  }, [notices, pathname]);
}
