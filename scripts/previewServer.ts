import { execa } from 'execa';
import getPort from 'get-port';
import { setTimeout as delay } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

async function waitForPage(url: string, signal: AbortSignal): Promise<string> {
  for (;;) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) {
      return response.text();
    }
    await delay(POLL_INTERVAL_MS, null, { signal });
  }
}

/** Requests the page's bundle, so that a build error is reported once and no test waits for it. */
async function buildBundle(url: string, signal: AbortSignal): Promise<void> {
  const html = await waitForPage(
    url,
    AbortSignal.any([signal, AbortSignal.timeout(START_TIMEOUT_MS)]),
  );
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) {
    throw new Error(`The page at ${url} has no script element`);
  }
  const response = await fetch(new URL(bundlePath, url), { signal });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Metro failed to build the preview: ${JSON.parse(body).message}`);
  }
}

/**
 * Runs `task` with the URL of the browser preview. It uses the server at `PREVIEW_URL` if that is
 * set, and otherwise starts one on a free port, with `env`, for the duration of `task`.
 */
export async function runWithPreviewServer<Result>(
  env: Record<string, string>,
  task: (url: string) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  if (process.env.PREVIEW_URL) {
    await buildBundle(process.env.PREVIEW_URL, controller.signal);
    return task(process.env.PREVIEW_URL);
  }

  const port = await getPort();
  const url = `http://localhost:${port}`;
  const server = execa('expo', ['start', 'dev', '--dev-client', '--port', String(port)], {
    env: { ...env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
    reject: false,
    stdin: 'ignore',
    all: true,
  });
  void server.then(({ all }) => controller.abort(new Error(`Expo exited:\n${all}`)));
  try {
    await buildBundle(url, controller.signal);
    return await task(url);
  } catch (error) {
    throw controller.signal.reason ?? error;
  } finally {
    server.kill();
    await server;
  }
}
