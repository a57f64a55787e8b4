import { runInThisContext } from 'node:vm';

// jest-expo replaces the Fetch API with one that needs a native module. The emulators need Node's.
const { fetch, Headers, Request, Response, AbortController, AbortSignal } =
  runInThisContext('globalThis');
Object.assign(globalThis, { Headers, Request, Response, AbortController, AbortSignal });

// The test files of a worker share Node's connection pool, across projects. Loading a screen test
// can block the event loop past the emulators' keep-alive timeout of 5 s, and its first request
// would then reuse a closed socket. So no test file may leave a socket in the pool.
globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return fetch(url, { ...options, headers });
};
