import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** The settings of docs/calls.md, on loopback. */
function settingsFor(port, serverUrl) {
  return {
    authMethod: 'http',
    authHTTPAddress: `${serverUrl}/relay/authorize`,
    rtsp: false,
    rtmp: false,
    hls: false,
    srt: false,
    webrtcAddress: `127.0.0.1:${port}`,
    webrtcLocalUDPAddress: `127.0.0.1:${port}`,
    webrtcIPsFromInterfaces: false,
    webrtcAdditionalHosts: ['127.0.0.1'],
    paths: { '~^broadcasts/': { overridePublisher: false } },
  };
}

function listening(relay) {
  let log = '';
  return new Promise((resolve, reject) => {
    relay.stdout.on('data', (text) => {
      log += text;
      if (log.includes('[WebRTC]')) resolve();
    });
    relay.once('error', () => reject(new Error('MediaMTX is not on PATH.')));
    relay.once('exit', () => reject(new Error(`MediaMTX did not start:\n${log}`)));
  });
}

/** Resolves to the function that stops it. */
export async function startMediaMtx(port, serverUrl) {
  const folder = await mkdtemp(join(tmpdir(), 'muster-relay-'));
  // JSON is also YAML.
  await writeFile(join(folder, 'mediamtx.yml'), JSON.stringify(settingsFor(port, serverUrl)));
  const relay = spawn('mediamtx', ['mediamtx.yml'], { cwd: folder });
  await listening(relay);
  return async () => {
    relay.kill();
    await once(relay, 'exit');
    await rm(folder, { recursive: true });
  };
}
