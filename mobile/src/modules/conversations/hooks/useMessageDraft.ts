import { useSetStored, useStored } from '@/hooks/useStored';
import type { StoreDefinition } from '@/store/stores';

const draftStore: StoreDefinition<{ texts: Record<string, string> }> = {
  name: 'messageDrafts',
  keep: 'user',
  initial: { texts: {} },
};

/** Unsent words, which outlast the screen and the app. */
export function useMessageDraft(subjectId: string): [string, (text: string) => void] {
  const draft = useStored(draftStore, ({ texts }) => texts[subjectId] ?? '');
  const setState = useSetStored(draftStore);

  function setDraft(text: string): void {
    setState((state) => {
      const texts = { ...state.texts, [subjectId]: text };
      if (text === '') delete texts[subjectId];
      return { texts };
    });
  }
  return [draft, setDraft];
}
