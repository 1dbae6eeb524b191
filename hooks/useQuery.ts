import { useCallback, useEffect, useState } from 'react';

type QueryResult<Data> =
  | { status: 'loading' }
  | { status: 'error'; error: unknown }
  | { status: 'success'; data: Data };

/**
 * Runs the memoized `loadData`, and again whenever it or `revision` changes.
 * The previous result stays until the new one arrives.
 */
export function useQuery<Data>(
  loadData: () => Promise<Data>,
  revision = 0,
): QueryResult<Data> & { retry: () => void } {
  const [result, setResult] = useState<QueryResult<Data>>({
    status: 'loading',
  });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      (data) => isCurrent && setResult({ status: 'success', data }),
      (error: unknown) => isCurrent && setResult({ status: 'error', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, revision, attemptCount]);

  const retry = useCallback(() => {
    setResult({ status: 'loading' });
    setAttemptCount((count) => count + 1);
  }, []);

  return { ...result, retry };
}
