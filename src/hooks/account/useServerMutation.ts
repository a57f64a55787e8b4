import { useMutation } from '@tanstack/react-query';

import { serverErrorStrings } from '@/constants/strings/serverErrors';
import { useServices } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';
import { getServerErrorDetails, type ServerErrorReason } from '@/services/serverError';

export interface ServerMutation<Input> {
  /** Does nothing while an earlier call is pending. */
  run(input: Input): void;
  isPending: boolean;
  errorReason: ServerErrorReason | undefined;
  /** The last failure, in the user's words. */
  errorMessage: string | undefined;
  clearError(): void;
}

/** Runs a request from a screen. A failure that has no message of its own is also logged. */
export function useServerMutation<Input = void>(
  mutationFn: (input: Input) => Promise<unknown>,
): ServerMutation<Input> {
  const { logger } = useServices();
  const strings = useStrings(serverErrorStrings);
  const messages: Partial<Record<ServerErrorReason, string>> = strings.byReason;
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn,
    onError(failure) {
      if (!messages[getServerErrorDetails(failure).reason]) {
        logger.logError('An account request failed', failure);
      }
    },
  });
  const errorReason = error ? getServerErrorDetails(error).reason : undefined;

  return {
    isPending,
    errorReason,
    errorMessage: errorReason && (messages[errorReason] ?? strings.unexpected),
    run(input) {
      if (!isPending) {
        mutate(input);
      }
    },
    clearError() {
      if (error) {
        reset();
      }
    },
  };
}
