import { useEffect, type ReactElement } from 'react';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { IncomingCall } from '@/modules/calls/components/IncomingCall';
import { Emergencies } from '@/modules/emergency/components/Emergencies';
import { RollCallPrompt } from '@/modules/incidents/components/rollCall/RollCallPrompt';
import { UnsentHelpBanner } from '@/modules/incidents/components/rollCall/UnsentHelpBanner';
import { useAwakeDuringIncidents } from '@/modules/incidents/hooks/useAwakeDuringIncidents';
import { useDraftRecovery } from '@/modules/objectForm/hooks/useDraftRecovery';
import { useEditNoticeToasts } from '@/modules/objects/hooks/useEditNoticeToasts';
import { useShareMyPosition } from '@/modules/positions/hooks/useShareMyPosition';
import { useRefusalToasts } from '@/modules/sync/hooks/useRefusalToasts';
import { Warnings } from '@/modules/warnings/components/Warnings';
import { followMyLocation } from '@/services/myLocation';
import { sessionStore } from '@/store/session';
import { TopOverlay } from './TopOverlay';

function SessionWork(): ReactElement {
  const services = useServices();
  useEffect(() => followMyLocation(services), [services]);
  useRefusalToasts();
  useEditNoticeToasts();
  useDraftRecovery();
  useShareMyPosition();
  useAwakeDuringIncidents();
  return (
    <>
      <TopOverlay>
        <Emergencies />
        <RollCallPrompt />
        <UnsentHelpBanner />
        <IncomingCall />
      </TopOverlay>
      <Warnings />
    </>
  );
}

/** What runs, and what is drawn above every screen and drawer, for as long as a user is signed in. */
export function WhileSignedIn(): ReactElement | null {
  const userId = useStored(sessionStore, ({ user }) => (user?.isNamed ? user.id : null));
  return userId ? <SessionWork key={userId} /> : null;
}
