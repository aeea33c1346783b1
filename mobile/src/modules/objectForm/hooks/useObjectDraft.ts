import { useEffect, useRef, useState } from 'react';
import { discardQuestion, useConfirm } from '@/hooks/useConfirm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { keptFiles } from '@/services/keptFiles';
import { draftsStore, holdsWork, routeOf, type Draft } from '../draft';

export interface Drafting {
  draft: Draft;
  update: (change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;
  /** The draft was left by an earlier run of the app. */
  isResumed: boolean;
  startOver: () => void;
  /** Call it once the draft is saved, and then leave. */
  finish: () => void;
}

/** The form's state. Each change is written to disk, as the system may end the app at any moment. */
export function useObjectDraft(fresh: Draft): Drafting {
  const services = useServices();
  const confirm = useConfirm();
  const store = services.stores.get(draftsStore);
  const route = routeOf(fresh);
  const [draft, setDraft] = useState(() => store.getState()[route] ?? fresh);
  const [isResumed, setResumed] = useState(draft !== fresh);
  const isOver = useRef(false);
  const isChanged = holdsWork(draft);

  useEffect(() => {
    if (!isOver.current) store.setState({ [route]: isChanged ? draft : undefined });
  }, [store, route, draft, isChanged]);

  function forget(): void {
    isOver.current = true;
    store.setState({ [route]: undefined });
  }

  function discardPhotos(): void {
    for (const photo of draft.newPhotos) keptFiles(services).discard(photo);
  }

  const { allowLeaving } = useLeaveGuard(isChanged, () => {
    discardPhotos();
    forget();
  });

  return {
    draft,
    isResumed,
    update: (change) =>
      setDraft((now) => ({ ...now, ...(typeof change === 'function' ? change(now) : change) })),
    async startOver() {
      if (!(await confirm(discardQuestion()))) return;
      discardPhotos();
      setDraft(fresh);
      setResumed(false);
    },
    finish() {
      forget();
      allowLeaving();
    },
  };
}
