import { missingStarterTypes } from '@muster/domain/objectTypes/starterTypes';
import { departmentRecords } from '@muster/domain/organizations/department';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { PlusIcon, SparkleIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useRecord } from '@/hooks/useRecords';
import { useColors } from '@/styles/theme';
import { useOwnTypes } from '../hooks/useOwnTypes';

export function StarterSetRow(): ReactElement | null {
  const { action: color } = useColors();
  const { departmentId, language } = useMe();
  const department = useRecord(departmentRecords, departmentId);
  const names = useOwnTypes().map(({ name }) => name);
  const adding = useOnlineAction(async (api) => {
    await api.post('/object-types/starter-set');
    showToast(t('objectTypes.starterAdded'));
  });

  const missing = department ? missingStarterTypes(department.discipline, names, language) : [];
  if (missing.length === 0) return null;
  return (
    <Row
      icon={SparkleIcon}
      iconColor="action"
      title={t('objectTypes.starterSet')}
      detail={missing.map(({ name }) => name).join(', ')}
      trailing={
        adding.isPending ? (
          <ActivityIndicator color={color} />
        ) : (
          <PlusIcon size={22} color={color} />
        )
      }
      onPress={adding.mutate}
    />
  );
}
