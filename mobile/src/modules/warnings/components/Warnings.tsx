import type { ReactElement } from 'react';
import { useNotifications } from '@/modules/alerts/hooks/useNotifications';
import { useLookout } from '../hooks/useLookout';
import { useOpenWarnings } from '../hooks/useOpenWarnings';
import { WarningSheet } from './WarningSheet';

/** Mounted once, above every screen, for as long as a user is signed in. */
export function Warnings(): ReactElement | null {
  useNotifications();
  useLookout();
  const warnings = useOpenWarnings();
  return warnings.length > 0 ? <WarningSheet warnings={warnings} /> : null;
}
