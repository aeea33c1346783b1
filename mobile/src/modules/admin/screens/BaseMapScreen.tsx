import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { useOrganization } from '@/hooks/useOrganization';
import { AwaitedRecord } from '../components/AwaitedRecord';
import { BaseMapForm } from '../components/BaseMapForm';

export function BaseMapScreen(): ReactElement {
  const organization = useOrganization();
  if (!organization) return <AwaitedRecord title={t('admin.baseMap.title')} />;
  return <BaseMapForm organization={organization} />;
}
