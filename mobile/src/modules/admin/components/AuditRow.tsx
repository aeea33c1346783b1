import { topicOf, type AuditEntry, type AuditTopic } from '@muster/domain/organizations/audit';
import type { ReactElement } from 'react';
import {
  DeviceMobileIcon,
  ExportIcon,
  GearIcon,
  ShareNetworkIcon,
  TrashIcon,
  UserIcon,
  type Icon,
} from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { formatNumber } from '@/utils/formatNumber';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';

const ICONS: Record<AuditTopic, Icon> = {
  sign_ins: DeviceMobileIcon,
  members: UserIcon,
  shares: ShareNetworkIcon,
  deletions: TrashIcon,
  exports: ExportIcon,
  settings: GearIcon,
};

export function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { action, actorName, memberName, subject, role, departmentIds, count, at } = entry;
  const nameOf = useDepartmentName();
  const departments = departmentIds.map(nameOf).sort().join(', ');
  const title = t(`admin.audit.actions.${action}`, {
    subject: subject ?? t('admin.audit.objects', { count, number: formatNumber(count) }),
    device: subject || t('admin.devices.unnamed'),
    member: memberName,
    role: role && t(`roles.${role}`),
    departments,
  });
  const byline = joinParts(actorName, formatMoment(at));
  const detail =
    action === 'shared' ? `${t('admin.audit.with', { departments })}\n${byline}` : byline;
  return <Row icon={ICONS[topicOf(action)]} title={title} detail={detail} />;
}
