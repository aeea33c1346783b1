import type { Bounds } from '@muster/domain/geometry/bounds';
import {
  applyFrame,
  positionFrameEvent,
  watchPositionsEvent,
} from '@muster/domain/positions/frame';
import { tilesIn } from '@muster/domain/positions/tiles';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '@/hooks/useServices';
import { useSetStored, useStored } from '@/hooks/useStored';
import { viewportStore } from '@/modules/map/stores';
import { connectedEvent } from '@/services/socket';
import { positionsStore } from '../store';

/** Keeps `positionsStore` current. A map that nobody is looking at costs no data. */
export function useWatchPositions(): void {
  const { socket } = useServices();
  const setPositions = useSetStored(positionsStore);
  const isFocused = useIsFocused();
  const tiles = useStored(
    viewportStore,
    useShallow(({ viewport }): Bounds | null => viewport && tilesIn(viewport.bounds)),
  );
  const area = isFocused ? tiles : null;

  useEffect(() => {
    const unsubscribe = socket.on(positionFrameEvent, (frame) =>
      setPositions(({ positions }) => ({ positions: applyFrame(positions, frame, Date.now()) })),
    );
    return () => {
      unsubscribe();
      setPositions(positionsStore.initial);
      socket.ask(watchPositionsEvent, { bbox: null }).catch(() => {});
    };
  }, [socket, setPositions]);

  useEffect(() => {
    function watch(): void {
      const bbox = AppState.currentState === 'background' ? null : area;
      // It fails only without a connection, and the next connection asks again.
      socket.ask(watchPositionsEvent, { bbox }).catch(() => {});
    }

    watch();
    const unsubscribe = socket.on(connectedEvent, watch);
    const appState = AppState.addEventListener('change', watch);
    return () => {
      unsubscribe();
      appState.remove();
    };
  }, [socket, area]);
}
