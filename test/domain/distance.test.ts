import { createDistanceFormatter } from '../../src/domain/distance';

test.each([
  ['en-IE', 0, '10 m'],
  ['en-IE', 847, '850 m'],
  ['en-IE', 998, '1 km'],
  ['en-IE', 1_240, '1.2 km'],
  ['en-IE', 640_400, '640 km'],
  ['en-IE', 7_270_000, '7,270 km'],
  ['de-DE', 1_240, '1,2 km'],
  ['ja', 1_240, '1.2 km'],
  ['en-US', 90, '300 ft'],
  ['en-US', 170, '0.1 mi'],
  ['en-US', 5_000, '3.1 mi'],
  ['zh-Hans-US', 5_000, '3.1 mi'],
  ['en-GB', 183, '200 yd'],
  ['en-GB', 25_000, '16 mi'],
])('in %s, %d meters is "%s"', (locale, meters, expectedText) => {
  expect(createDistanceFormatter(locale)(meters)).toBe(expectedText);
});
