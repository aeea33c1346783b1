import { relayOfferEvent } from '@muster/domain/calls/signalling';
import { Link } from './link';

/** The relay has a public address and learns ours from our first packet, so no candidates are sent. */
export class RelayLink extends Link {
  protected async offer(): Promise<void> {
    const { services, seatId } = this.setup;
    const connection = await this.open();
    const { sdp } = await this.createOffer(connection);
    const answer = await services.socket.ask(relayOfferEvent, { seatId, sdp });
    await connection.setRemoteDescription(answer);
  }
}
