import { useStored } from '@/hooks/useStored';
import type { Services } from '@/services/services';
import type { StoreDefinition } from '@/store/stores';
import { ActiveCall, type CallState, type Dialling } from './activeCall';

export interface Line extends CallState {
  controls: ActiveCall;
}

/** A phone has one line. It holds the latest call, also once that has ended, to say how it did. */
export const lineStore: StoreDefinition<{ line: Line | null }> = {
  name: 'line',
  keep: 'memory',
  initial: { line: null },
};

export function useLine(): Line | null {
  return useStored(lineStore, ({ line }) => line);
}

/** What the line is busy with. It does not change for as long as a call lasts. */
export function useDialled(): Dialling | null {
  return useStored(lineStore, ({ line }) => (line && !line.ending ? line.dialled : null));
}

export function hangUp({ stores }: Services): void {
  stores.get(lineStore).getState().line?.controls.end();
}

/** Starts or joins a call, or goes live, in place of whatever was on the line. */
export function dial(services: Services, dialling: Dialling): ActiveCall {
  hangUp(services);
  const store = services.stores.get(lineStore);
  const call = new ActiveCall(services, dialling, () => {
    if (call.state.ending) stopWatchingAccount();
    if (store.getState().line?.controls === call) show();
  });
  const show = (): void => store.setState({ line: { ...call.state, controls: call } });
  const stopWatchingAccount = services.account.beforeWipe(() => call.end());

  show();
  void call.start();
  return call;
}
