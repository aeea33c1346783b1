import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStored } from '@/hooks/useStored';
import { sessionStore } from '@/store/session';

export function RootStack(): ReactElement {
  const { user, isExpired } = useStored(sessionStore, (state) => state);
  const { i18n } = useTranslation();
  return (
    // Screens translate with a plain function, so a change of language mounts them anew.
    <Stack key={i18n.language} screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={user?.isNamed === true}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={user?.isNamed === false}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={!user || isExpired}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
