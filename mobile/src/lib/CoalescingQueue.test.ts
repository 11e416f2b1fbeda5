import { CoalescingQueue } from './CoalescingQueue';

function createFixture() {
  const queue = new CoalescingQueue();
  const writtenValues: string[] = [];
  const writeValue = (key: string, value: string) =>
    queue.enqueueWrite(key, async () => void writtenValues.push(value));
  return { queue, writtenValues, writeValue };
}

it('runs only the latest waiting write of each key', async () => {
  const { writtenValues, writeValue } = createFixture();

  await Promise.all([writeValue('a', 'a1'), writeValue('b', 'b1'), writeValue('a', 'a2')]);

  expect(writtenValues).toEqual(['a2', 'b1']);
});

it('runs no write that was cancelled while it waited', async () => {
  const { queue, writtenValues, writeValue } = createFixture();
  const write = writeValue('a', 'a1');

  queue.cancelWaitingWrites();
  await write;

  expect(writtenValues).toEqual([]);
});
