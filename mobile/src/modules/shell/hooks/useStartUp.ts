import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { loadFirstScreen, startApp } from '@/services/startApp';
import { fontFiles } from '@/styles/theme/typography';

void preventAutoHideAsync();

/** Starts the services, and holds the splash screen until there is something to show. */
export function useStartUp(): boolean {
  const services = useServices();
  const [hasFonts, fontError] = useFonts(fontFiles);
  const [loading, setLoading] = useState<{ isDone: boolean; error?: unknown }>({ isDone: false });

  useEffect(() => {
    loadFirstScreen(services).then(
      () => setLoading({ isDone: true }),
      (error: unknown) => setLoading({ isDone: true, error }),
    );
    return startApp(services);
  }, [services]);

  const isReady = loading.isDone && (hasFonts || fontError !== null);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (loading.error) throw loading.error;
  return isReady;
}
