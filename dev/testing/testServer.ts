import { FakeServer } from '../fakeServer/FakeServer';

const runningServers: FakeServer[] = [];

/** Starts an empty fake server that stops when the test ends. */
export async function startTestServer(): Promise<FakeServer> {
  const server = new FakeServer();
  await server.start();
  runningServers.push(server);
  return server;
}

export async function stopTestServers(): Promise<void> {
  await Promise.all(runningServers.splice(0).map((server) => server.stop()));
}
