import { getBackoffMs, TaskRunner } from '@/lib/task-runner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createRunner(task: () => Promise<void>, minimumDelayMs = 0) {
  return new TaskRunner({ task, onSuccess: () => undefined, onFailure: () => minimumDelayMs });
}

test('calls made during a run share one further run', async () => {
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const runner = createRunner(task);
  void runner.runNow();
  await jest.advanceTimersByTimeAsync(50);
  void runner.runNow();
  void runner.runNow();
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(2);
});

test('a failure is retried until the task succeeds', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  await createRunner(task).runNow();
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(3);
});

test('scheduling does not shorten the delay that a failure asked for', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error());
  const runner = createRunner(task, 60_000);
  await runner.runNow();
  runner.schedule(0);
  await jest.advanceTimersByTimeAsync(59_000);
  expect(task).toHaveBeenCalledTimes(1);
});

test('a stopped runner does not retry', async () => {
  const runner = createRunner(jest.fn().mockRejectedValue(new Error()));
  await runner.runNow();
  runner.stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('the backoff grows up to 30 seconds', () => {
  expect(getBackoffMs(1)).toBeLessThanOrEqual(1000);
  expect(getBackoffMs(4)).toBeGreaterThanOrEqual(4000);
  expect(getBackoffMs(100)).toBeLessThanOrEqual(30_000);
});
