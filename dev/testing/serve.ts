import { startTestServer } from './testServer';

// Runs a test server for a parent process that cannot load the server itself, as Jest cannot.
const server = await startTestServer();
process.send?.(server.url);
process.once('disconnect', () => void server.stop());
