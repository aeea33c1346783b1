export type WebrtcAdapter = object;
