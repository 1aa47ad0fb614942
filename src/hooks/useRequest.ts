import { useEffect, useState } from 'react';

export interface Request<Value> {
  status: 'loading' | 'ready' | 'failed';
  /** The latest result. It stays while the next request loads, and is null after a failure. */
  value: Value | null;
  retry(): void;
}

interface RequestResult<Value> {
  sendRequest(): Promise<Value>;
  version: number;
  status: 'ready' | 'failed';
  value: Value | null;
}

/** Calls sendRequest whenever it or version changes, and ignores the results of earlier calls. */
export function useRequest<Value>(sendRequest: () => Promise<Value>, version = 0): Request<Value> {
  const [result, setResult] = useState<RequestResult<Value> | null>(null);
  const isLoading = result?.sendRequest !== sendRequest || result.version !== version;

  useEffect(() => {
    if (!isLoading) return undefined;
    let isCurrent = true;
    sendRequest().then(
      (value) => isCurrent && setResult({ sendRequest, version, status: 'ready', value }),
      () => isCurrent && setResult({ sendRequest, version, status: 'failed', value: null })
    );
    return () => {
      isCurrent = false;
    };
  }, [sendRequest, version, isLoading]);

  return {
    status: isLoading ? 'loading' : result.status,
    value: result?.value ?? null,
    retry: () => setResult(null),
  };
}
