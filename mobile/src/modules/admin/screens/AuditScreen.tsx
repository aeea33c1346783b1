import {
  auditTopicSchema,
  type AuditEntry,
  type AuditTopic,
} from '@muster/domain/organizations/audit';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { List } from '@/components/layouts/List';
import { Chips } from '@/components/ui/Chips';
import { ClipboardTextIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useFetchedList } from '@/hooks/useFetchedList';
import { AdminPage } from '../components/AdminPage';
import { AuditRow } from '../components/AuditRow';

const TOPICS = ['all', ...auditTopicSchema.options] as const;

export function AuditScreen(): ReactElement {
  const [topic, setTopic] = useState<AuditTopic | 'all'>('all');
  const entries = useFetchedList<AuditEntry>(topic === 'all' ? '/audit' : `/audit?topic=${topic}`);
  const options = TOPICS.map((value) => ({ value, label: t(`admin.audit.topics.${value}`) }));

  return (
    <AdminPage title={t('admin.audit.title')} body="fixed">
      <List
        {...entries}
        header={
          <Group inset>
            <Chips options={options} chosen={[topic]} onPress={setTopic} />
          </Group>
        }
        empty={{
          icon: ClipboardTextIcon,
          title: t('admin.audit.none'),
          message: t('admin.audit.noneMessage'),
        }}
        renderItem={(entry) => <AuditRow entry={entry} />}
      />
    </AdminPage>
  );
}
