import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PlugsConnectedIcon, WarningCircleIcon } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useOwnConnectors } from '../hooks/useConnectors';

export function ConnectorsRow(): ReactElement {
  const connectors = useOwnConnectors();
  const count = connectors.length;
  const failing = connectors.filter(({ status }) => status === 'error').length;
  return (
    <Row
      icon={PlugsConnectedIcon}
      title={t('connectors.title')}
      detail={count === 0 ? t('connectors.prompt') : t('connectors.count', { count })}
      trailing={
        failing > 0 && (
          <Pill
            tone="danger"
            icon={WarningCircleIcon}
            label={t('connectors.failingCount', { count: failing })}
          />
        )
      }
      onPress={() => router.push('/admin/connectors')}
    />
  );
}
