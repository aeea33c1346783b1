import { startFeedServer } from '../../../../dev/testing/feedServer';

/** Accepts every offer, so that only our server's own checks can refuse one. */
export function startMediaRelay() {
  return startFeedServer((_url, response) => {
    response.writeHead(201, { Location: '/session' });
    return 'v=0';
  });
}
