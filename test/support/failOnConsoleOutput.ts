// React reports an update outside act(), an invalid prop or a missing key only on the console.

const recordOutput = jest.fn();
console.error = recordOutput;
console.warn = recordOutput;

afterEach(() => {
  const { calls } = recordOutput.mock;
  recordOutput.mockClear();
  expect(calls).toEqual([]);
});
