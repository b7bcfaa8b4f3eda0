import { focusManager, onlineManager } from '@tanstack/react-query';
import { CallFailure } from '../../utils/failure';
import { createQueryClient } from '../api/queries';
import { createConnection } from './connection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  onlineManager.setEventListener(() => undefined);
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

/** A line that, while dead, swallows every call until its timeout. */
function start() {
  const line = { isDead: (_call): boolean => true, calls: [] };
  const connection = createConnection((call, { timeoutMs = 20_000 }) => {
    line.calls.push(call);
    return new Promise((resolve, reject) =>
      line.isDead(call) ? setTimeout(reject, timeoutMs, new CallFailure('timeout')) : resolve('reply')
    );
  });
  connection.watch();
  return { line, read: () => connection.transport('GET /feed', {}) };
}

test('a silent line counts as offline before a read times out, and the read resumes by itself', async () => {
  const { line, read } = start();
  const queryClient = createQueryClient();
  queryClient.mount();
  const reply = queryClient.fetchQuery({ queryKey: ['/feed'], queryFn: read });
  await jest.advanceTimersByTimeAsync(19_500);
  expect(onlineManager.isOnline()).toBe(false);

  await jest.advanceTimersByTimeAsync(600_000);
  line.isDead = () => false;
  await jest.advanceTimersByTimeAsync(27_000);
  expect([onlineManager.isOnline(), await reply]).toEqual([true, 'reply']);
  queryClient.unmount();
});

test('one slow call is not a dead line', async () => {
  const { line, read } = start();
  line.isDead = call => call === 'GET /feed';
  const failure = read().catch(error => error.code);
  await jest.advanceTimersByTimeAsync(20_000);
  expect([await failure, onlineManager.isOnline()]).toEqual(['timeout', true]);
});

test('a dead line is left alone in the background, and tried as soon as the app is back', async () => {
  const { line, read } = start();
  focusManager.setFocused(false);
  read().catch(() => {});
  await jest.advanceTimersByTimeAsync(60_000);
  line.calls = [];
  line.isDead = () => false;
  await jest.advanceTimersByTimeAsync(600_000);
  expect(line.calls).toEqual([]);

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(onlineManager.isOnline()).toBe(true);
});
