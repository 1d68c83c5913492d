import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Requests always run, so that a failed one can show its own offline message.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(['local'], {
    gcTime: Infinity,
    staleTime: Infinity,
    structuralSharing: false,
  });
  return queryClient;
}
