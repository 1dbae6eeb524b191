import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

interface PreviewServer {
  origin: string;
  stop(): Promise<void>;
}

/** Runs `npm run dev` on a free port, and resolves once it answers. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const port = await findFreePort();
  const origin = `http://localhost:${port}`;
  const server = spawn(
    process.execPath,
    ['scripts/dev.js', '--port', String(port)],
    // CI mode turns off file watching, so that an edit cannot reload the page.
    {
      env: { ...process.env, CI: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exited = once(server, 'exit');

  async function stop(): Promise<void> {
    server.kill();
    await exited;
  }

  try {
    await waitUntilListening(server, origin);
  } catch (error) {
    await stop();
    throw error;
  }
  return { origin, stop };
}

async function findFreePort(): Promise<number> {
  const probe = createServer().listen(0, 'localhost');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function waitUntilListening(
  server: ChildProcess,
  origin: string,
): Promise<void> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!(await fetch(`${origin}/status`, { signal }).catch(() => null))) {
    if (signal.aborted || server.exitCode !== null) {
      throw new Error(`The preview server did not start at ${origin}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
