import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useMe } from '@/hooks/useMe';
import { UnderCallBar } from '@/modules/calls/components/UnderCallBar';
import { useDialled } from '@/modules/calls/line';
import { SetUpOffer } from '@/modules/warnings/components/SetUpOffer';

export function MemberLayout(): ReactElement {
  const isOnCall = useDialled() !== null;
  // Another user may sign in over an expired session, and inherits none of its screens' state.
  return (
    <>
      <UnderCallBar key={useMe().id}>
        <Stack screenOptions={{ headerShown: false }} />
      </UnderCallBar>
      {!isOnCall && <SetUpOffer />}
    </>
  );
}
