import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkAdapter } from './types';

// By default the library probes a Google address to tell whether the internet is reachable.
configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkAdapter = {
  watch: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
