import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { AwaitedRecord } from '@/modules/admin/components/AwaitedRecord';
import { TypeForm } from '../components/TypeForm';
import { useOwnTypes } from '../hooks/useOwnTypes';

export function EditTypeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const type = useOwnTypes().find((each) => each.id === id);
  return type ? <TypeForm saved={type} /> : <AwaitedRecord title={t('objectTypes.edit')} />;
}
