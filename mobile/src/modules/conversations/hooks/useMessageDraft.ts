import { useState } from 'react';
import type { z } from 'zod';
import { useSetStored, useStored } from '@/hooks/useStored';
import type { StoreDefinition } from '@/store/stores';

const draftStore: StoreDefinition<{ texts: Record<string, string> }> = {
  name: 'messageDrafts',
  keep: 'user',
  initial: { texts: {} },
};

export interface DraftOptions {
  subjectId: string;
  schema: z.ZodType<string>;
  /** On false, the text returns to the box. */
  onSend: (text: string) => Promise<boolean>;
}

interface MessageDraft {
  text: string;
  error: string | undefined;
  setText: (text: string) => void;
  send: () => Promise<void>;
}

/** Unsent words, which outlast the screen and the app. */
export function useMessageDraft({ subjectId, schema, onSend }: DraftOptions): MessageDraft {
  const text = useStored(draftStore, ({ texts }) => texts[subjectId] ?? '');
  const setState = useSetStored(draftStore);
  const [error, setError] = useState<string>();

  function setText(typed: string): void {
    setError(undefined);
    setState((state) => {
      const texts = { ...state.texts, [subjectId]: typed };
      if (typed === '') delete texts[subjectId];
      return { texts };
    });
  }

  async function send(): Promise<void> {
    const checked = schema.safeParse(text.trim());
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    setText('');
    if (!(await onSend(checked.data))) setText(text);
  }

  return { text, error, setText, send };
}
