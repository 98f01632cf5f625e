import { createTicker } from '@/stores/timers/createTicker';

import { createFakeClock } from '../../fakes/clock';
import { createFakeLifecycle } from '../../fakes/lifecycle';

function startTicker(originTime) {
  const services = { clock: createFakeClock(10_000), lifecycle: createFakeLifecycle() };
  const ticker = createTicker(services);
  const tickTimes = [];
  const unsubscribe = ticker.subscribe(originTime, () => tickTimes.push(services.clock.getTime()));
  return { ...services, ticker, tickTimes, unsubscribe };
}

test.each([60_300, 300])('ticks on the seconds of an origin at %d ms until unsubscribed', (originTime) => {
  const { clock, tickTimes, unsubscribe } = startTicker(originTime);
  clock.advanceTime(3000);
  unsubscribe();
  clock.advanceTime(3000);
  expect(tickTimes).toEqual([10_300, 11_300, 12_300]);
});

test('100 countdowns share four ticks a second', () => {
  const { clock, ticker, tickTimes } = startTicker(0);
  for (let index = 1; index < 100; index += 1) ticker.subscribe(index * 10, () => {});
  clock.advanceTime(10_000);
  expect(tickTimes).toHaveLength(40);
});

test('stops in the background and ticks at once on the return', () => {
  const { clock, lifecycle, tickTimes } = startTicker(0);
  lifecycle.setForeground(false);
  clock.advanceTime(5500);
  lifecycle.setForeground(true);
  clock.advanceTime(500);
  expect(tickTimes.filter((time) => time > 10_000)).toEqual([15_500, 16_000]);
});
