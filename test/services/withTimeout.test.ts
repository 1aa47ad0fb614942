import { withTimeout } from '../../src/services/withTimeout';

beforeEach(() => jest.useFakeTimers());

it('resolves to a value that arrives before the timeout', async () => {
  const result = withTimeout(new Promise((resolve) => setTimeout(resolve, 9_999, 'value')));

  await jest.advanceTimersByTimeAsync(10_000);

  await expect(result).resolves.toBe('value');
});

it('rejects after 10 seconds', async () => {
  const result = withTimeout(new Promise(() => {}));

  jest.advanceTimersByTime(10_000);

  await expect(result).rejects.toThrow('timed out after 10000 ms');
});

it('rejects with the error of the promise', async () => {
  await expect(withTimeout(Promise.reject(new Error('offline')))).rejects.toThrow('offline');
});

it('clears its timer when the promise settles', async () => {
  await Promise.allSettled([withTimeout(Promise.resolve()), withTimeout(Promise.reject())]);

  expect(jest.getTimerCount()).toBe(0);
});
