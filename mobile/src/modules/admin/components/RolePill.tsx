import type { Role } from '@muster/domain/accounts/roles';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import { t } from '@/configs/translations';
import type { Tone } from '@/styles/theme';

const TONES: Partial<Record<Role, Tone>> = { admin: 'action', dispatcher: 'info' };

export function RolePill({ role }: { role: Role }): ReactElement {
  return <Pill tone={TONES[role] ?? 'muted'} label={t(`roles.${role}`)} />;
}
