import { limits } from '@muster/domain/limits';
import { departmentRecords } from '@muster/domain/organizations/department';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { mayReportAgain, myReportRecords } from '@muster/domain/reports/report';
import type { ReactElement } from 'react';
import { HourglassMediumIcon, ShapesIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { useIsFirstSync } from '@/hooks/useFreshness';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { TypeStep } from '@/modules/objectForm/components/TypeStep';
import { pointSketch } from '@/modules/objectForm/draft';
import { myLocationStore } from '@/store/myLocation';
import type { ReportDrafting } from '../hooks/useReportDraft';

/** What the resident's city takes reports of. */
export function ReportTypes({ draft, update }: ReportDrafting): ReactElement {
  const { stores } = useServices();
  const me = useMe();
  const departments = useRecords(departmentRecords).filter(({ orgId }) => orgId === me.orgId);
  const types = useRecords(objectTypeRecords).filter(
    ({ residentsMayReport, archived, departmentId }) =>
      residentsMayReport && !archived && departments.some(({ id }) => id === departmentId),
  );
  const mayReport = mayReportAgain(useRecords(myReportRecords), useNow());
  if (useIsFirstSync()) return <Loading />;

  if (!mayReport) {
    return (
      <Empty
        icon={HourglassMediumIcon}
        title={t('reports.form.tooMany', { count: limits.reportsPerHour })}
        message={t('reports.form.tooManyMessage')}
      />
    );
  }

  function choose(typeId: string): void {
    const sketch = draft.sketch ?? pointSketch(stores.get(myLocationStore).getState().fix);
    update({ typeId, sketch, step: 'place' });
  }

  return (
    <TypeStep
      types={types}
      chosenId={draft.typeId}
      onChoose={({ id }) => choose(id)}
      empty={{
        icon: ShapesIcon,
        title: t('reports.form.noTypes'),
        message: t('reports.form.noTypesMessage'),
      }}
    />
  );
}
