import { isStaff } from '@muster/domain/accounts/roles';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { useMe } from '@/hooks/useMe';
import { useRoutePlace } from '@/hooks/useRoutePlace';
import { useServices } from '@/hooks/useServices';
import { ObjectForm } from '../components/ObjectForm';
import { newDraft } from '../draft';

/** Starts at the route's `lat` and `lng`, or else at the user's position. */
export function NewObjectScreen(): ReactElement {
  const { device } = useServices();
  const place = useRoutePlace();
  const [fresh] = useState(() => newDraft(device.randomId(), place));
  return isStaff(useMe()) ? <ObjectForm fresh={fresh} /> : <NotFoundScreen />;
}
