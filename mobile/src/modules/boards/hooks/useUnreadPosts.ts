import { postRecords, type Post } from '@muster/domain/boards/post';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { useReadMarks } from '@/modules/conversations/hooks/useReadMarks';

/** Tells what in a post is new to me: all of it, some replies, or nothing. */
export function useUnreadPart(): (post: Post) => 'post' | 'replies' | null {
  const myId = useMe().id;
  const marks = useReadMarks();
  return ({ id, authorId, lastSeq, archived }) => {
    const readSeq = marks.get(id)?.readSeq ?? (authorId === myId ? 1 : 0);
    if (archived || readSeq >= lastSeq) return null;
    return readSeq === 0 ? 'post' : 'replies';
  };
}

export function useUnreadPosts(): Post[] {
  return useRecords(postRecords).filter(useUnreadPart());
}
