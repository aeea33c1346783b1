import type { IncidentChange } from '@muster/domain/incidents/incident';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import type { Api } from '@/services/api';

type Call = (api: Api) => Promise<unknown>;
type Part = 'departments' | 'participants' | 'objects';

/** Each needs the server's verdict. It resolves to false after the user has been told of a failure. */
interface IncidentActions {
  isBusy: boolean;
  change: (change: IncidentChange) => Promise<boolean>;
  add: (part: Part, itemId: string) => Promise<boolean>;
  remove: (part: Part, itemId: string) => Promise<boolean>;
  share: (objectId: string) => Promise<boolean>;
  callRoll: () => Promise<boolean>;
}

export function useIncidentActions(id: string): IncidentActions {
  const action = useOnlineAction((api, call: Call) => call(api));
  const path = `/incidents/${id}`;

  function attempt(call: Call): Promise<boolean> {
    return action.mutateAsync(call).then(
      () => true,
      () => false,
    );
  }

  return {
    isBusy: action.isPending,
    change: (change) => attempt((api) => api.patch(path, change)),
    add: (part, itemId) => attempt((api) => api.put(`${path}/${part}/${itemId}`)),
    remove: (part, itemId) => attempt((api) => api.delete(`${path}/${part}/${itemId}`)),
    share: (objectId) => attempt((api) => api.post(`${path}/objects/${objectId}/share`)),
    callRoll: () => attempt((api) => api.post(`${path}/roll-calls`)),
  };
}
