import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  BuildingsIcon,
  ClipboardTextIcon,
  FileArrowUpIcon,
  PuzzlePieceIcon,
  ShapesIcon,
  TicketIcon,
  UsersIcon,
} from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/configs/translations';
import { AgreementsRow } from '@/modules/agreements/components/AgreementsRow';
import { ConnectorsRow } from '@/modules/connectors/components/ConnectorsRow';
import { useOwnTypes } from '@/modules/objectTypes/hooks/useOwnTypes';
import { AdminPage } from '../components/AdminPage';
import { useOwnMembers } from '../hooks/useOwnMembers';

export function AdminScreen(): ReactElement {
  const members = useOwnMembers().filter(({ active }) => active);
  const types = useOwnTypes().filter(({ archived }) => !archived);

  return (
    <AdminPage title={t('admin.title')} body="rows">
      <SectionTitle inset title={t('admin.sections.people')} />
      <Row
        icon={UsersIcon}
        title={t('admin.members.title')}
        detail={t('admin.members.count', { count: members.length })}
        onPress={() => router.push('/admin/members')}
      />
      <Row
        icon={TicketIcon}
        title={t('admin.joinCodes.title')}
        detail={t('admin.joinCodes.summary')}
        onPress={() => router.push('/admin/join-codes')}
      />

      <SectionTitle inset title={t('admin.sections.map')} />
      <Row
        icon={ShapesIcon}
        title={t('objectTypes.title')}
        detail={t('objectTypes.count', { count: types.length })}
        onPress={() => router.push('/admin/types')}
      />
      <Row
        icon={FileArrowUpIcon}
        title={t('imports.title')}
        detail={t('imports.summary')}
        onPress={() => router.push('/admin/imports')}
      />
      <ConnectorsRow />
      <Row
        icon={PuzzlePieceIcon}
        title={t('applets.title')}
        detail={t('applets.summary')}
        onPress={() => router.push('/admin/applets')}
      />
      <Row
        icon={BuildingsIcon}
        title={t('admin.organization.title')}
        detail={t('admin.organization.summary')}
        onPress={() => router.push('/admin/organization')}
      />

      <SectionTitle inset title={t('admin.sections.oversight')} />
      <AgreementsRow />
      <Row
        icon={ClipboardTextIcon}
        title={t('admin.audit.title')}
        detail={t('admin.audit.summary')}
        onPress={() => router.push('/admin/audit')}
      />
    </AdminPage>
  );
}
