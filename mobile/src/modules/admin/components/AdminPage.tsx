import type { ComponentProps, ReactElement } from 'react';
import { ConnectionBanner } from '@/components/layouts/ConnectionBanner';
import { Screen } from '@/components/layouts/Screen';
import { t } from '@/configs/translations';

/** A screen whose changes do not queue, and which says so while offline. */
export function AdminPage(props: ComponentProps<typeof Screen>): ReactElement {
  return <Screen banner={<ConnectionBanner offlineMessage={t('admin.offline')} />} {...props} />;
}
