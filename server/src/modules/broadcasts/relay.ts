import { SECOND_MS } from '@muster/domain/time';
import { create } from 'axios';
import { unavailable } from '../../refusals';
import type { SeatRow } from '../calls/queries';

// The server speaks WHIP and WHEP for the phones. That leaves it holding each session's address,
// which is all it takes to cut a viewer off, so the relay's control API can stay switched off.

const http = create({ timeout: 8 * SECOND_MS, maxRedirects: 0, responseType: 'text' });

export function pathOf({ callId }: SeatRow): string {
  return `broadcasts/${callId}`;
}

export async function openSession(
  relayUrl: string,
  seat: SeatRow,
  offer: string,
): Promise<{ url: string; answer: string }> {
  const address = `${relayUrl.replace(/\/$/, '')}/${pathOf(seat)}/${seat.isHost ? 'whip' : 'whep'}`;
  const headers = { 'Content-Type': 'application/sdp', Authorization: `Bearer ${seat.relayToken}` };
  try {
    const response = await http.post<string>(address, offer, { headers });
    return { url: new URL(response.headers.location, address).href, answer: response.data };
  } catch {
    throw unavailable('The video relay is not carrying this broadcast yet.');
  }
}

export async function closeSession(url: string): Promise<void> {
  try {
    // A session that has ended by itself is a 4xx.
    await http.delete(url, { validateStatus: (status) => status < 500 });
  } catch {
    throw unavailable('The video relay did not answer.');
  }
}
