import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/server/src/shared/durations';
import { ServerClock } from '@/services/api/ServerClock';
import { UserStorage } from '@/services/storage/UserStorage';

function createClock() {
  return new ServerClock(new UserStorage('user-1'));
}

function createSample(offsetMs, { requestDelayMs = 0, responseDelayMs = 0 } = {}) {
  return {
    sentAt: 0,
    serverTime: requestDelayMs + offsetMs,
    receivedAt: requestDelayMs + responseDelayMs,
  };
}

test.each(['requestDelayMs', 'responseDelayMs'])('keeps the offset when %s is 4 s', (delayName) => {
  const clock = createClock();
  clock.addSample(createSample(5 * MINUTE_MS));

  clock.addSample(createSample(5 * MINUTE_MS, { [delayName]: 4 * SECOND_MS }));

  expect(clock.getOffsetMs()).toBe(5 * MINUTE_MS);
});

test('corrects the offset of a delayed first response with the next one', () => {
  const clock = createClock();
  clock.addSample(createSample(5 * MINUTE_MS, { responseDelayMs: 4 * SECOND_MS }));

  clock.addSample(createSample(5 * MINUTE_MS));

  expect(clock.getOffsetMs()).toBe(5 * MINUTE_MS);
});

test('follows a server clock that steps back', () => {
  const clock = createClock();
  clock.addSample(createSample(0));

  clock.addSample(createSample(-HOUR_MS));

  expect(clock.getOffsetMs()).toBe(-HOUR_MS);
});

test('prefers a sample to a stored offset that is read after it', async () => {
  createClock().addSample(createSample(HOUR_MS));
  const clock = createClock();

  const restoration = clock.restoreOffset();
  clock.addSample(createSample(0));
  await restoration;

  expect(clock.getOffsetMs()).toBe(0);
});
