import { useState, type ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import { CloudCheckIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { EditNoticeRows } from '@/modules/objects/components/EditNoticeRows';
import { heldEntries } from '@/store/outbox/entry';
import { CopyStatus } from '../components/CopyStatus';
import { EntryMenu } from '../components/EntryMenu';
import { EntryRow } from '../components/EntryRow';

export function SyncScreen(): ReactElement {
  const entries = useOutboxEntries().filter(({ state }) => state !== 'sent');
  const held = heldEntries(entries);
  const [openId, setOpenId] = useState<string | null>(null);
  const openEntry = entries.find(({ id }) => id === openId);

  return (
    <Screen title={t('sync.title')} body="fixed">
      <List
        items={entries}
        header={
          <>
            <CopyStatus />
            <EditNoticeRows />
          </>
        }
        empty={{
          icon: CloudCheckIcon,
          title: t('sync.allSent'),
          message: t('sync.allSentMessage'),
        }}
        renderItem={(entry) => (
          <EntryRow
            entry={entry}
            isHeld={held.includes(entry)}
            onPress={() => setOpenId(entry.id)}
          />
        )}
      />
      {openEntry && <EntryMenu entry={openEntry} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
