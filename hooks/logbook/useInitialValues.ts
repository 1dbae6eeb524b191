import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

/**
 * Loads what a form opens with, once for each form and `source`. A later
 * change to the logbook must not replace what the user is typing.
 */
export function useInitialValues<Data>(
  source: unknown,
  loadData: () => Promise<Data>,
) {
  return useQuery({
    queryKey: ['initialValues', useId(), source],
    queryFn: loadData,
    staleTime: 'static',
    gcTime: 0,
  });
}
