import type { JoinCode } from '@muster/domain/accounts/joinCode';
import { useState, type ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { TicketIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useFetchedList } from '@/hooks/useFetchedList';
import { AdminPage } from '../components/AdminPage';
import { JoinCodeDrawer } from '../components/JoinCodeDrawer';
import { NewJoinCodeDrawer } from '../components/NewJoinCodeDrawer';
import { RolePill } from '../components/RolePill';
import { describeExpiry, formatCode } from '../joinCodeText';

export function JoinCodesScreen(): ReactElement {
  const joinCodes = useFetchedList<JoinCode>('/join-codes');
  const [isMaking, setMaking] = useState(false);
  const [shown, setShown] = useState<JoinCode | null>(null);

  function refreshAndShow(joinCode: JoinCode | null): void {
    void joinCodes.refresh();
    setMaking(false);
    setShown(joinCode);
  }

  return (
    <AdminPage
      title={t('admin.joinCodes.title')}
      body="fixed"
      add={{ label: t('admin.joinCodes.new'), onPress: () => setMaking(true) }}
    >
      <List
        {...joinCodes}
        items={[...joinCodes.items].sort((a, b) => a.expiresAt.localeCompare(b.expiresAt))}
        empty={{
          icon: TicketIcon,
          title: t('admin.joinCodes.none'),
          message: t('admin.joinCodes.noneMessage'),
        }}
        renderItem={(joinCode) => (
          <Row
            icon={TicketIcon}
            title={formatCode(joinCode)}
            detail={describeExpiry(joinCode)}
            trailing={<RolePill role={joinCode.role} />}
            onPress={() => setShown(joinCode)}
          />
        )}
      />
      {isMaking && <NewJoinCodeDrawer onMade={refreshAndShow} onClose={() => setMaking(false)} />}
      {shown && (
        <JoinCodeDrawer
          joinCode={shown}
          onRevoked={() => refreshAndShow(null)}
          onClose={() => setShown(null)}
        />
      )}
    </AdminPage>
  );
}
