import { isStaff } from '@muster/domain/accounts/roles';
import { latLngSchema } from '@muster/domain/geometry/schema';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { ObjectForm } from '../components/ObjectForm';
import { newDraft } from '../draft';

/** Starts at the route's `lat` and `lng`, or else at the user's position. */
export function NewObjectScreen(): ReactElement {
  const { device } = useServices();
  const { lat = '', lng = '' } = useLocalSearchParams<{ lat?: string; lng?: string }>();
  const place = latLngSchema.safeParse({ lat: parseFloat(lat), lng: parseFloat(lng) }).data;
  const [fresh] = useState(() => newDraft(device.randomId(), place));
  return isStaff(useMe()) ? <ObjectForm fresh={fresh} /> : <NotFoundScreen />;
}
