export interface NetworkAdapter {
  /** A hint to try now. Only an answer from the server proves a connection. */
  watch: (listener: (hasNetwork: boolean) => void) => () => void;
}
