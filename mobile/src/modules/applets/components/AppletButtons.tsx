import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useToolbarApplets } from '../hooks/useApplets';

export function AppletButtons(): ReactElement[] {
  return useToolbarApplets().map(({ key, icon, name }) => (
    <IconButton
      key={key}
      icon={icon}
      label={name()}
      onPress={() => router.push(`/applets/${key}`)}
    />
  ));
}
