import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { AppContext, type AppContextValue } from '@/hooks/useAppContext';

interface AppProvidersProps {
  app: AppContextValue;
  queryClient: QueryClient;
  children: ReactNode;
}

export function createQueryClient(): QueryClient {
  // A screen shows a failed request at once, with its own retry button.
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}

export function AppProviders({ app, queryClient, children }: AppProvidersProps): ReactElement {
  return (
    <AppContext value={app}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}
