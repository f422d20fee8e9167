import { createWriteQueue } from '@/storage/writeQueue';

/** Each write resolves with its 1-based index. */
function createCountingQueue(): { write: jest.Mock; requestWrite: () => Promise<number> } {
  const write: jest.Mock = jest.fn(async () => write.mock.calls.length);
  return { write, requestWrite: createWriteQueue(write) };
}

test('the first request starts a write synchronously', () => {
  const { write, requestWrite } = createCountingQueue();

  void requestWrite();

  expect(write).toHaveBeenCalledTimes(1);
});

test('a request during a write does not start a second one yet', () => {
  const { write, requestWrite } = createCountingQueue();

  void requestWrite();
  void requestWrite();

  expect(write).toHaveBeenCalledTimes(1);
});

test('all requests during a write resolve with the result of the next one', async () => {
  const { requestWrite } = createCountingQueue();

  const results = await Promise.all([requestWrite(), requestWrite(), requestWrite()]);

  expect(results).toEqual([1, 2, 2]);
});
