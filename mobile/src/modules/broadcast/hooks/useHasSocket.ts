import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '@/hooks/useServices';
import { connectedEvent, disconnectedEvent } from '@/services/socket';

/** False also just after a cold start, when a notification has opened a broadcast. */
export function useHasSocket(): boolean {
  const { socket } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [socket.on(connectedEvent, listener), socket.on(disconnectedEvent, listener)];
      return () => stops.forEach((stop) => stop());
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, socket.isConnected);
}
