import { formatCount, formatQuantity, formatRelativeTime } from '../../src/domain/formatting';

test.each([
  [999, '999'],
  [1000, '1k'],
  [1234, '1.2k'],
  [12_345, '12k'],
  [999_999, '1M'],
])('formatCount shortens %d to %s', (count, expectedText) => {
  expect(formatCount(count)).toBe(expectedText);
});

test.each([
  [0, '0 places'],
  [1, '1 place'],
  [1204, '1,204 places'],
])('formatQuantity formats %d as "%s"', (count, expectedText) => {
  expect(formatQuantity(count, 'place')).toBe(expectedText);
});

test.each([
  ['2025-06-10T12:05:00', 'Just now'],
  ['2025-06-10T11:59:30', 'Just now'],
  ['2025-06-10T11:56:00', '4 min ago'],
  ['2025-06-10T09:30:00', '2 h ago'],
  ['2025-06-09T08:00:00', 'Yesterday'],
  ['2025-04-12T08:00:00', '12 Apr'],
  ['2023-04-12T08:00:00', '12 Apr 2023'],
])('at noon on 10 June 2025, formatRelativeTime formats %s as "%s"', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, new Date('2025-06-10T12:00:00'))).toBe(expectedText);
});
