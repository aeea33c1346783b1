import type { MapObject } from '@muster/domain/objects/mapObject';
import type { Decision } from '@muster/domain/reports/report';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useUnits } from '@/hooks/useUnits';
import { formatDistance } from '@/utils/formatDistance';

interface Decisions {
  verify: () => void;
  makeHazard: () => void;
  handOver: (departmentId: string) => void;
  markFixed: () => void;
  hide: () => void;
}

/** What the owner's dispatchers can decide about a report. All but verifying ask first. */
export function useDecisions({ id, title, hazardRadiusM }: MapObject): Decisions {
  const confirm = useConfirm();
  const nameOf = useDepartmentName();
  const radius = formatDistance(hazardRadiusM, useUnits());
  const { mutate } = useOnlineAction((api, decision: Decision) =>
    api.post(`/reports/${id}/decisions`, decision),
  );

  async function ask(decision: Decision, question: Parameters<typeof confirm>[0]): Promise<void> {
    if (await confirm({ ...question, harmless: decision.action !== 'hide' })) mutate(decision);
  }

  return {
    verify: () => mutate({ action: 'verify' }),
    makeHazard: () =>
      ask(
        { action: 'make_hazard' },
        {
          title: t('reports.decide.hazardTitle', { title }),
          message: t('reports.decide.hazardMessage', { radius }),
          action: t('reports.decide.hazardAction'),
        },
      ),
    handOver: (departmentId) =>
      ask(
        { action: 'hand_over', departmentId },
        {
          title: t('reports.decide.handOverTitle', { title, department: nameOf(departmentId) }),
          message: t('reports.decide.handOverMessage'),
          action: t('reports.decide.handOver'),
        },
      ),
    markFixed: () =>
      ask(
        { action: 'mark_fixed' },
        {
          title: t('reports.decide.fixedTitle', { title }),
          message: t('reports.decide.fixedMessage'),
          action: t('reports.decide.fixed'),
        },
      ),
    hide: () =>
      ask(
        { action: 'hide' },
        {
          title: t('reports.decide.hideTitle', { title }),
          message: t('reports.decide.hideMessage'),
          action: t('reports.decide.hide'),
        },
      ),
  };
}
