import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { t } from '@/configs/translations';
import { SyncRow } from '@/modules/sync/components/SyncRow';
import { WhoAmI } from '../components/WhoAmI';

export function MoreScreen(): ReactElement {
  return (
    <Screen title={t('shell.tabs.more')} kind="tab" body="rows">
      <WhoAmI />
      <SyncRow />
    </Screen>
  );
}
