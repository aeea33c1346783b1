import { useIsFocused } from 'expo-router';
import { useEffect, type RefObject } from 'react';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { focusStore } from '../stores';
import type { MapHandle } from './useCanvas';
import { useHomeLayout } from './useHomeLayout';

/** Takes the home map where `showOnMap` asked, as soon as it is on screen. */
export function useDestination(map: RefObject<MapHandle | null>): void {
  const focus = useServices().stores.get(focusStore);
  const destination = useStored(focusStore, (state) => state.destination);
  const { covered } = useHomeLayout();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!destination || !isFocused) return;
    const opensSheet = focus.getState().selection !== null;
    map.current?.show(destination, { covered: opensSheet ? covered : { top: covered.top } });
    focus.setState({ destination: null });
  }, [destination, isFocused, covered, focus, map]);
}
