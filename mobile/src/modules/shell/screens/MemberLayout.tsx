import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useMe } from '@/hooks/useMe';
import { SetUpOffer } from '@/modules/warnings/components/SetUpOffer';

export function MemberLayout(): ReactElement {
  // Another user may sign in over an expired session, and inherits none of its screens' state.
  return (
    <>
      <Stack key={useMe().id} screenOptions={{ headerShown: false }} />
      <SetUpOffer />
    </>
  );
}
