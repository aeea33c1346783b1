import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { t } from '@/configs/translations';
import { onForeground } from '@/services/foreground';
import { useChangeMark, type Subject } from './useReadMarks';

interface Shown extends Subject {
  name: string;
  lastSeq: number;
  isUnread: boolean;
}

/** Marks what a screen shows as read, but only while someone can be looking at it. */
export function useMarkRead({ name, lastSeq, isUnread, ...subject }: Shown): void {
  const changeMark = useChangeMark(subject);
  const isFocused = useIsFocused();
  const markRead = useEffectEvent((readSeq: number) => {
    if (!isUnread || AppState.currentState === 'background') return;
    changeMark(t('chat.markRead', { name }), { readSeq });
  });

  useEffect(() => {
    if (!isFocused) return;
    markRead(lastSeq);
    return onForeground(() => markRead(lastSeq));
  }, [isFocused, lastSeq]);
}
