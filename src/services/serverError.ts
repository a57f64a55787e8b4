import type { CallableErrorDetails, CallableErrorReason } from '@domain/callableErrors';

export type ServerErrorReason =
  | CallableErrorReason
  /** A network failure or a timeout. The request may still have been applied. */
  | 'unreachable'
  | 'wrong-credentials'
  | 'email-in-use'
  | 'weak-password'
  | 'unexpected';

export type ServerErrorDetails = Omit<CallableErrorDetails, 'reason'> & {
  reason: ServerErrorReason;
};

/** The error of every `AuthService` and `AccountApi` method. */
export class ServerError extends Error {
  constructor(
    readonly details: ServerErrorDetails,
    options?: ErrorOptions,
  ) {
    super(`The server request failed with reason "${details.reason}"`, options);
    this.name = 'ServerError';
  }
}

export function getServerErrorDetails(error: unknown): ServerErrorDetails {
  return error instanceof ServerError ? error.details : { reason: 'unexpected' };
}
