import type { ImportSummary } from '@muster/domain/imports/import';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { FileArrowUpIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useFetchedList } from '@/hooks/useFetchedList';
import { useServices } from '@/hooks/useServices';
import { AdminPage } from '@/modules/admin/components/AdminPage';
import { ImportRow } from '../components/ImportRow';

const PATH = '/imports';

export function ImportsScreen(): ReactElement {
  const { queries } = useServices();
  const imports = useFetchedList<ImportSummary>(PATH);
  useFocusEffect(
    useCallback(() => void queries.invalidateQueries({ queryKey: [PATH] }), [queries]),
  );

  return (
    <AdminPage
      title={t('imports.title')}
      body="fixed"
      add={{ label: t('imports.add'), onPress: () => router.push('/admin/imports/new') }}
    >
      <List
        {...imports}
        empty={{
          icon: FileArrowUpIcon,
          title: t('imports.emptyTitle'),
          message: t('imports.emptyMessage'),
        }}
        renderItem={(summary) => (
          <ImportRow
            summary={summary}
            onPress={() => router.push(`/admin/imports/${summary.id}`)}
          />
        )}
      />
    </AdminPage>
  );
}
