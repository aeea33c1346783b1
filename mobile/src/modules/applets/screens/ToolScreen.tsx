import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { useToolbarApplets } from '../hooks/useApplets';

export function ToolScreen(): ReactElement {
  const params = useLocalSearchParams<{ applet: string }>();
  const applet = useToolbarApplets().find(({ key }) => key === params.applet);
  return applet ? <applet.Screen /> : <NotFoundScreen />;
}
