import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { MapTrifoldIcon } from '../ui/icons';
import { Empty } from '../ui/Placeholders';
import { Screen } from './Screen';

/** For an unknown link, and for a screen that the user's role cannot use. */
export function NotFoundScreen(): ReactElement {
  return (
    <Screen title={t('shell.notFoundHeader')} banner={null}>
      <Empty
        icon={MapTrifoldIcon}
        title={t('shell.notFoundTitle')}
        message={t('shell.notFoundMessage')}
        action={{ label: t('shell.openMap'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
