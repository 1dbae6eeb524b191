import { FakeClock } from '@/test/fakes/FakeClock';

import { AnnouncementQueue } from './AnnouncementQueue';

let clock, announcements, queue;

beforeEach(() => {
  clock = new FakeClock();
  announcements = [];
  queue = new AnnouncementQueue(clock, (text) => announcements.push(text));
});

test('words that arrive during speech are announced together', async () => {
  ['name', 'is', 'ann'].forEach((word) => queue.enqueue([word], []));

  await clock.advance(10_000);

  expect(announcements).toEqual(['name', 'is ann']);
});

test('a call sign in the text is not announced twice', () => {
  queue.enqueue(['de', 'K 1 A B,'], ['K 1 A B', 'G 3 X Y']);

  expect(announcements).toEqual(['de K 1 A B,. New call sign G 3 X Y']);
});

test('only the newest words of a backlog are announced', () => {
  queue.enqueue(
    Array.from({ length: 100 }, (_, index) => `${index}`),
    [],
  );

  expect(announcements).toEqual([expect.stringMatching(/^80 .* 99$/)]);
});

test('clear discards the words that wait', async () => {
  ['name', 'ann'].forEach((word) => queue.enqueue([word], []));

  queue.clear();
  await clock.advance(10_000);

  expect(announcements).toEqual(['name']);
});
