import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { PlugsIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useIsCopying } from '@/hooks/useFreshness';
import { AdminPage } from '@/modules/admin/components/AdminPage';
import { ConnectorRow } from '../components/ConnectorRow';
import { useLiveConnectors } from '../hooks/useConnectors';

export function ConnectorsScreen(): ReactElement {
  const connectors = useLiveConnectors();
  const isCopying = useIsCopying();
  return (
    <AdminPage
      title={t('connectors.title')}
      body="fixed"
      add={{ label: t('connectors.add'), onPress: () => router.push('/admin/connectors/new') }}
    >
      <List
        items={connectors}
        isLoading={isCopying}
        empty={{
          icon: PlugsIcon,
          title: t('connectors.emptyTitle'),
          message: t('connectors.emptyMessage'),
        }}
        renderItem={(connector) => (
          <ConnectorRow
            connector={connector}
            onPress={() => router.push(`/admin/connectors/${connector.id}`)}
          />
        )}
      />
    </AdminPage>
  );
}
