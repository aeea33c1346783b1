import type { LatLng } from '@muster/domain/geometry/schema';
import type { Sketch } from '@muster/domain/geometry/sketch';
import { useEffect, useState } from 'react';
import type { LocalFile } from '@/device/files/types';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { pointSketch } from '@/modules/objectForm/draft';
import { keptFiles } from '@/services/keptFiles';
import type { StoreDefinition } from '@/store/stores';

export const REPORT_STEPS = ['type', 'place', 'details'] as const;

interface ReportDraft {
  step: (typeof REPORT_STEPS)[number];
  typeId: string;
  sketch: Sketch | null;
  notes: string;
  photos: LocalFile[];
}

export interface ReportDrafting {
  draft: ReportDraft;
  update: (change: Partial<ReportDraft>) => void;
  /** The draft was left by an earlier run of the app. */
  isResumed: boolean;
  /** Call it once the report is saved, and then leave. */
  finish: () => void;
}

const BLANK: ReportDraft = { step: 'type', typeId: '', sketch: null, notes: '', photos: [] };

const savedDraftStore: StoreDefinition<{ draft: ReportDraft | null }> = {
  name: 'reportDraft',
  keep: 'user',
  initial: { draft: null },
};

/** Kept on disk, as the system may end the app while the camera is open. */
export function useReportDraft(place: LatLng | undefined): ReportDrafting {
  const services = useServices();
  const store = services.stores.get(savedDraftStore);
  const [left] = useState(store.getState().draft);
  const [draft, setDraft] = useState(left ?? { ...BLANK, sketch: pointSketch(place) });
  const holdsWork = draft.notes !== '' || draft.photos.length > 0 || draft.step === 'details';

  useEffect(() => {
    store.setState({ draft: holdsWork ? draft : null });
  }, [store, draft, holdsWork]);

  const { allowLeaving } = useLeaveGuard(holdsWork, () => {
    for (const photo of draft.photos) keptFiles(services).discard(photo);
    store.setState({ draft: null });
  });

  return {
    draft,
    isResumed: left !== null,
    update: (change) => setDraft((now) => ({ ...now, ...change })),
    finish() {
      store.setState({ draft: null });
      allowLeaving();
    },
  };
}
