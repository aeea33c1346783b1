import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Loading } from '@/components/ui/Placeholders';
import { useIsCopying } from '@/hooks/useFreshness';
import { AdminPage } from './AdminPage';

/** Stands in for a record that the copy lacks, and that may still be on its way. */
export function AwaitedRecord({ title }: { title: string }): ReactElement {
  if (!useIsCopying()) return <NotFoundScreen />;
  return (
    <AdminPage title={title}>
      <Loading />
    </AdminPage>
  );
}
