import { createSerialTask } from './serialTask';

it('shares one further run among the calls made during a run', async () => {
  let runCount = 0;
  const laterRuns: Promise<number>[] = [];
  const runTask = createSerialTask(async (): Promise<number> => {
    if (runCount === 0) laterRuns.push(runTask(), runTask());
    return ++runCount;
  });

  await runTask();

  expect(await Promise.all(laterRuns)).toEqual([2, 2]);
});

it('runs again after a rejected run', async () => {
  const runTask = createSerialTask(
    jest.fn().mockRejectedValueOnce(new Error('first run')).mockResolvedValue('second run'),
  );
  await runTask().catch(() => {});

  const result = await runTask();

  expect(result).toBe('second run');
});
