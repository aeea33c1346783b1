import type { LatLng } from '@muster/domain/geometry/schema';
import type { Route } from '@muster/domain/routing/route';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { NavigationArrowIcon } from '@/components/ui/icons';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';

/** Holds only the coordinates, as an object's title may be internal. */
function navigationLink({ lat, lng }: LatLng): string {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios' ? `maps://?daddr=${place}&dirflg=d` : `geo:${place}?q=${place}`;
}

/** Hands the destination to the phone's own navigation. */
export function NavigateButton({ to, route }: { to: LatLng; route?: Route }): ReactElement {
  const confirm = useConfirm();
  const isKnownClear = route?.avoided.length === 0 && route.crossed.length === 0;

  async function navigate(): Promise<void> {
    const warning = {
      title: t('route.handOverTitle'),
      message: t('route.handOverMessage'),
      action: t('common.continue'),
      harmless: true,
    };
    if (!isKnownClear && !(await confirm(warning))) return;
    try {
      await Linking.openURL(navigationLink(to));
    } catch {
      showToast(t('route.noNavigationApp'), { tone: 'danger' });
    }
  }

  return <Button grow icon={NavigationArrowIcon} label={t('route.navigate')} onPress={navigate} />;
}
