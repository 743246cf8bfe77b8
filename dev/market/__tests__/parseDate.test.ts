import { parseDate } from '../parseDate';

test.each([
  '2026-11-06',
  '2026-11-6',
  '2026/11/06',
  '2026.11.06',
  '2026. 11. 6.',
  '2026년 11월 6일',
  '20261106',
  '2026-11-06 00:00:00',
  'Nov 6, 2026',
  '6 November 2026',
  '06-Nov-2026',
])('%s is 2026-11-06', (text) => {
  expect(parseDate(text)).toBe('2026-11-06');
});

test.each([
  '2026-02-30',
  '2026-13-01',
  '2026-00-10',
  '11/06/2026',
  '26.11.06',
  '2026116',
  '2026-11',
  'Foo 6, 2026',
  'yesterday',
  '',
])('%j is not a date', (text) => {
  expect(parseDate(text)).toBeUndefined();
});
