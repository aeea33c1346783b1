import { isStaff } from '@muster/domain/accounts/roles';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { useMe } from '@/hooks/useMe';
import { useRoutePlace } from '@/hooks/useRoutePlace';
import { ReportForm } from '../components/ReportForm';

/** Starts at the route's place, or else at the user's position. */
export function NewReportScreen(): ReactElement {
  const place = useRoutePlace();
  return isStaff(useMe()) ? <NotFoundScreen /> : <ReportForm startAt={place} />;
}
