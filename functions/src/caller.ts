import type { IncomingMessage } from 'node:http';

import { createError } from './errors';

export interface CallerUser {
  uid: string;
  /** Null until the user has confirmed the address. */
  verifiedEmail: string | null;
}

export interface Caller {
  /** The result of `FunctionServices.identifyCaller`. */
  throttleKey: string;
  user: CallerUser | null;
}

export function requireUser({ user }: Caller): CallerUser {
  if (!user) {
    throw createError('signed-out', 'The request has no ID token.');
  }
  return user;
}

export function requireVerifiedUser(caller: Caller): CallerUser {
  const user = requireUser(caller);
  if (user.verifiedEmail === null) {
    throw createError('email-unverified', `User ${user.uid} has no verified e-mail address.`);
  }
  return user;
}

/**
 * Returns the last address in `X-Forwarded-For`, which Google's front end appends. The client
 * chooses the earlier ones.
 */
export function getForwardedAddress(request: IncomingMessage): string | undefined {
  return request.headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
}
