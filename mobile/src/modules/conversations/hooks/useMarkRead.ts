import { useEffect, useEffectEvent } from 'react';
import { t } from '@/configs/translations';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useChangeMark, type Subject } from './useReadMarks';

interface Shown extends Subject {
  name: string;
  lastSeq: number;
  isUnread: boolean;
}

/** Marks what a screen shows as read, but only while someone can be looking at it. */
export function useMarkRead({ name, lastSeq, isUnread, ...subject }: Shown): void {
  const changeMark = useChangeMark(subject);
  const isOnScreen = useIsOnScreen();
  const markRead = useEffectEvent((readSeq: number) => {
    if (isUnread) changeMark(t('chat.markRead', { name }), { readSeq });
  });

  useEffect(() => {
    if (isOnScreen) markRead(lastSeq);
  }, [isOnScreen, lastSeq]);
}
