import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner, type BannerShape } from '@/components/ui/Banner';
import { PhoneCallIcon } from '@/components/ui/icons';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useOrganization } from '@/hooks/useOrganization';

export function EmergencyCall({ shape }: { shape: BannerShape }): ReactElement | null {
  const number = useOrganization()?.emergencyNumber;
  if (!number) return null;

  const call = (): Promise<unknown> =>
    Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast(t('reports.form.cannotCall', { number }), { tone: 'danger' }),
    );

  return (
    <Banner
      shape={shape}
      tone="danger"
      icon={PhoneCallIcon}
      message={t('reports.form.emergency', { number })}
      action={{ label: t('reports.form.call', { number }), onPress: call }}
    />
  );
}
