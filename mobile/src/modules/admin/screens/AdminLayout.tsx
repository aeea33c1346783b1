import { Stack } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { useLeave } from '@/hooks/useLeave';
import { useMe } from '@/hooks/useMe';

export function AdminLayout(): ReactElement {
  const isAdmin = useMe().role === 'admin';
  const [cameAsAdmin] = useState(isAdmin);
  const leave = useEffectEvent(useLeave());

  useEffect(() => {
    if (cameAsAdmin && !isAdmin) leave();
  }, [cameAsAdmin, isAdmin]);

  if (!isAdmin) return <NotFoundScreen />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
