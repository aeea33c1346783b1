import { postRecords, replyRecords, type Post, type Reply } from '@muster/domain/boards/post';
import type { List } from '@muster/domain/input/list';
import { limits } from '@muster/domain/limits';
import { useQuery } from '@tanstack/react-query';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { Api } from '@/services/api';
import type { Local } from '@/store/records';

interface Thread {
  post: Local<Post> | undefined;
  replies: Local<Reply>[];
  error: Error | null;
  refresh: () => Promise<unknown>;
}

async function fetchThread(api: Api, id: string): Promise<{ post: Post; replies: Reply[] }> {
  const params = { limit: limits.pageSize };
  const [post, replies] = await Promise.all([
    api.get<Post>(`/posts/${encodeURIComponent(id)}`),
    api.get<List<Reply>>(`/posts/${encodeURIComponent(id)}/replies`, { params }),
  ]);
  return { post: post.data, replies: replies.data.items };
}

/** A post with its replies: from the copy, or from the server if it is archived. */
export function useThread(id: string): Thread {
  const { api, sync } = useServices();
  const kept = useRecord(postRecords, id);
  const keptReplies = useRecords(replyRecords)
    .filter(({ parentId }) => parentId === id)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const { data, error, refetch } = useQuery({
    // An answer from before the post joined the copy must not return when it leaves.
    queryKey: ['thread', id, kept !== undefined],
    queryFn: () => fetchThread(api, id),
    enabled: !kept,
    gcTime: 0,
  });

  return {
    post: kept ?? data?.post,
    replies: [...(data?.replies ?? []), ...keptReplies.filter((each) => kept || each.pendingLocal)],
    error,
    refresh: () => (kept ? sync.catchUp() : refetch()),
  };
}
