import type { RollCall, RollCallStatus } from '@muster/domain/incidents/rollCall';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { answerRollCall } from '../writes';

export function useAnswerRollCall(rollCall: RollCall): (status: RollCallStatus) => void {
  const { device } = useServices();
  const userId = useMe().id;
  const save = useSave();
  return (status) => {
    const answer = { id: device.randomId(), userId, status, doneAt: new Date().toISOString() };
    void save(answerRollCall(rollCall, answer));
  };
}
