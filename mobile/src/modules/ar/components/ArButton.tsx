import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ScanIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';

export function ArButton(): ReactElement {
  return <IconButton icon={ScanIcon} label={t('ar.title')} onPress={() => router.push('/ar')} />;
}
