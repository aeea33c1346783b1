import type { ReactElement } from 'react';
import { ConnectionBanner } from '@/components/layouts/ConnectionBanner';
import { StepScreen, type StepScreenProps } from '@/components/layouts/StepScreen';
import { t } from '@/configs/translations';

export function StepPage(props: StepScreenProps): ReactElement {
  return (
    <StepScreen banner={<ConnectionBanner offlineMessage={t('admin.offline')} />} {...props} />
  );
}
