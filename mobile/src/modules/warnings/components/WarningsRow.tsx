import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ShieldIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { formatAge } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { useReadiness } from '../hooks/useReadiness';

export function WarningsRow(): ReactElement {
  const readiness = useReadiness();
  const row = { title: t('warnings.title'), onPress: () => router.push('/warnings') };
  if (!readiness) return <Row {...row} icon={ShieldIcon} />;

  const { icon, tone, summary, fix, now } = readiness;
  const lastFix = fix && t('warnings.lastFix', { age: formatAge(fix.recordedAt, now) });
  return (
    <Row
      {...row}
      icon={icon}
      iconColor={summary === 'on' ? 'muted' : tone}
      detail={joinParts(t(`warnings.state.${summary}`), lastFix)}
    />
  );
}
