import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { useMe } from '@/hooks/useMe';

export function AdminLayout(): ReactElement {
  if (useMe().role !== 'admin') return <NotFoundScreen />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
