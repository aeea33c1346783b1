import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { BehindDrawers } from '@/components/layouts/BehindDrawers';
import { Confirmation } from '@/components/layouts/Confirmation';
import { Toasts } from '@/components/ui/Toasts';
import { useServices } from '@/hooks/useServices';
import { ViewedPhoto } from '@/modules/attachments/components/PhotoViewer';
import { AppTheme } from '../components/AppTheme';
import { CurrentUser } from '../components/CurrentUser';
import { RootStack } from '../components/RootStack';
import { WhileSignedIn } from '../components/WhileSignedIn';
import { usePhoneLanguage } from '../hooks/usePhoneLanguage';
import { useStartUp } from '../hooks/useStartUp';

export function RootLayout(): ReactElement | null {
  const { queries } = useServices();
  const isReady = useStartUp();
  usePhoneLanguage(isReady);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queries}>
          <AppTheme>
            <CurrentUser>
              <BottomSheetModalProvider>
                <BehindDrawers>
                  <RootStack />
                </BehindDrawers>
                <Confirmation />
              </BottomSheetModalProvider>
              <ViewedPhoto />
              <WhileSignedIn />
              <Toasts />
            </CurrentUser>
          </AppTheme>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
