import isDeepEqual from 'fast-deep-equal';

/**
 * Makes a double tap apply once: while the latest call of action is pending, a call with equal
 * parameters returns the same promise.
 */
export function deduplicateCalls<ActionParameters extends unknown[], Result>(
  action: (...parameters: ActionParameters) => Promise<Result>
): (...parameters: ActionParameters) => Promise<Result> {
  let pendingCall: { parameters: ActionParameters; promise: Promise<Result> } | null = null;

  return (...parameters) => {
    if (pendingCall && isDeepEqual(pendingCall.parameters, parameters)) return pendingCall.promise;

    const promise = action(...parameters).finally(() => {
      if (pendingCall?.promise === promise) pendingCall = null;
    });
    pendingCall = { parameters, promise };
    return promise;
  };
}
