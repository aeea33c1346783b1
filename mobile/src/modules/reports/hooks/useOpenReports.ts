import { reportProgressRecords, type ReportProgress } from '@muster/domain/reports/report';
import { isOpenReport } from '@muster/domain/reports/steps';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';

/** The reports that wait for the user's department. */
export function useOpenReports(): ReportProgress[] {
  const { departmentId } = useMe();
  return useRecords(reportProgressRecords).filter(
    (report) => report.ownerDeptId === departmentId && isOpenReport(report),
  );
}
