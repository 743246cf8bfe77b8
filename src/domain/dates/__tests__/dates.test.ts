import { addDays, getLocalDateAndTime, getSeoulDateAndTime, getWeekdayIndex } from '..';

test('the Seoul date changes at 15:00 UTC', () => {
  expect(getSeoulDateAndTime(new Date('2026-12-31T15:00:00Z'))).toEqual({
    date: '2027-01-01',
    time: '00:00',
  });
});

test("the local date and time are those of the device's time zone", () => {
  expect(getLocalDateAndTime(new Date(2027, 0, 7, 23, 59))).toEqual({
    date: '2027-01-07',
    time: '23:59',
  });
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('weekday indexes run from Monday to Sunday', () => {
  expect(['2027-01-04', '2027-01-10'].map(getWeekdayIndex)).toEqual([0, 6]);
});
