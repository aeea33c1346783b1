import {
  emergencyRecords,
  hasAcknowledged,
  type Emergency,
} from '@muster/domain/emergencies/emergency';
import { useMemo } from 'react';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { useStored } from '@/hooks/useStored';
import { myCallsStore, type MyCall } from '../caller';

export type MyEmergency = Omit<MyCall, 'hasNews'> & Pick<Emergency, 'acknowledgedBy'>;

/** Raised on this phone, or known from the server after it was raised on another. */
export function useMyEmergency(): MyEmergency | undefined {
  const me = useMe();
  const call = useStored(myCallsStore, ({ calls }) => calls[0]);
  const record = useRecords(emergencyRecords).find(({ id, userId }) =>
    call ? id === call.id : userId === me.id,
  );
  if (call) return { ...call, acknowledgedBy: record?.acknowledgedBy ?? [] };
  return record && { ...record, delivery: 'sent', isCancelled: false };
}

/** Newest first. */
export function useOthersEmergencies(): Emergency[] {
  const myId = useMe().id;
  const emergencies = useRecords(emergencyRecords);
  return useMemo(
    () =>
      emergencies
        .filter(({ userId }) => userId !== myId)
        .sort((a, b) => b.raisedAt.localeCompare(a.raisedAt)),
    [emergencies, myId],
  );
}

/** The newest that I have not acknowledged. */
export function useUnseenEmergency(): Emergency | undefined {
  const me = useMe();
  return useOthersEmergencies().find((emergency) => !hasAcknowledged(me, emergency));
}
