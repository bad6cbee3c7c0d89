import {useEffect, useState} from 'react';

import {useServices} from '../../context/ServicesContext';
import {BackendError} from '../../services/BackendError';
import type {NetworkService} from '../../services/NetworkService';

export type RequestFailure =
  | 'offline'
  | 'notConfigured'
  | 'notFound'
  | 'unavailable'
  | 'cancelled';

type SendRequest<Value> = (signal: AbortSignal) => Promise<Value>;

interface Outcome<Value> {
  value: Value | null;
  failure: RequestFailure | null;
}

export interface BackendRequest<Value> extends Outcome<Value> {
  isLoading: boolean;
  /** While loading, the value of the request before this one. */
  previousValue: Value | null;
  cancelRequest(): void;
  retryRequest(): void;
}

/** Whether sending the same request again can succeed. */
export function isRetryable(failure: RequestFailure): boolean {
  return failure !== 'notFound' && failure !== 'notConfigured';
}

async function getOutcome<Value>(
  sendRequest: SendRequest<Value>,
  network: NetworkService,
  signal: AbortSignal,
): Promise<Outcome<Value>> {
  try {
    return (await network.isOnline())
      ? {value: await sendRequest(signal), failure: null}
      : {value: null, failure: 'offline'};
  } catch (error) {
    const reason = error instanceof BackendError ? error.reason : null;
    const isSpecific = reason === 'notFound' || reason === 'notConfigured';
    return {value: null, failure: isSpecific ? reason : 'unavailable'};
  }
}

/**
 * Calls the memoized `sendRequest` once it has not changed for `debounceMs`. Null sends nothing.
 * A change aborts the running request, and its response is ignored.
 */
export function useBackendRequest<Value>(
  sendRequest: SendRequest<Value> | null,
  debounceMs: number,
): BackendRequest<Value> {
  const {network} = useServices();
  const [settled, setSettled] = useState<
    (Outcome<Value> & {sendRequest: SendRequest<Value> | null}) | null
  >(null);
  const outcome = settled?.sendRequest === sendRequest ? settled : null;
  const isLoading = sendRequest !== null && outcome === null;

  useEffect(() => {
    if (sendRequest === null) {
      setSettled(null);
    }
  }, [sendRequest]);

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const result = await getOutcome(sendRequest, network, controller.signal);
      if (!controller.signal.aborted) {
        setSettled({...result, sendRequest});
      }
    }, debounceMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [debounceMs, isLoading, network, sendRequest]);

  return {
    isLoading,
    value: outcome?.value ?? null,
    failure: outcome?.failure ?? null,
    previousValue: isLoading ? settled?.value ?? null : null,
    cancelRequest: () =>
      setSettled({value: null, failure: 'cancelled', sendRequest}),
    retryRequest: () => setSettled(null),
  };
}
