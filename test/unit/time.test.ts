import { formatCountdown, formatDuration } from '@/lib/time/duration';
import { formatClockTime, formatRelativeDate } from '@/lib/time/formatDateTime';

const TIME_FORMAT = { timeZone: 'Europe/Berlin', uses24HourClock: true };
const NOW = Date.parse('2027-01-07T13:20:00Z');

test.each([
  [0, '0 s', '0:00'],
  [45, '45 s', '0:45'],
  [728, '12 min 8 s', '12:08'],
  [5400, '1 h 30 min', '1:30:00'],
  [183_600, '2 d 3 h', '2d 3:00:00'],
])('formats %d s as %s and %s', (durationSec, ...expectedTexts) => {
  expect(
    [formatDuration(durationSec), formatCountdown(durationSec)].map((text) => text.replace(/\s/g, ' ')),
  ).toEqual(expectedTexts);
});

test('formats clock times in the given zone and hour cycle', () => {
  expect(formatClockTime(NOW, TIME_FORMAT)).toBe('14:20');
  expect(formatClockTime(NOW, { ...TIME_FORMAT, uses24HourClock: false })).toMatch(/^2:20\spm$/);
});

test.each([
  ['2027-01-06T23:30:00Z', 'today'],
  ['2026-12-18T12:00:00Z', '18 Dec'],
  ['2026-01-07T12:00:00Z', '7 Jan 2026'],
])('formats %s as %s', (timestamp, expected) => {
  expect(formatRelativeDate(Date.parse(timestamp), NOW, TIME_FORMAT)).toBe(expected);
});
