import type { ReactElement } from 'react';
import { EyeSlashIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { useIsOffline } from '@/hooks/useIsOffline';

export function MissingObject({ isLoading }: { isLoading: boolean }): ReactElement {
  const message = t(useIsOffline() ? 'objects.missingOffline' : 'objects.missingMessage');
  if (isLoading) return <Loading />;
  return <Empty icon={EyeSlashIcon} title={t('objects.missingTitle')} message={message} />;
}
