/** @jest-environment ./test/setup/timeZoneEnvironment.js */

import * as fc from 'fast-check';

import { EMPTY_CART } from '@/domain/cart/cart';
import { resolveDelivery } from '@/domain/cart/resolveDelivery';
import { addDays, formatLocalDate, isSunday, parseLocalDate } from '@/domain/dates/localDate';
import { buildOrderEmail } from '@/domain/email/buildOrderEmail';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { setDeliveryDate } from '@/redux/slices/cartSlice';
import { TestApp } from '@/test/durability/TestApp';
import { buildPastOrder, CABLE } from '@/test/support/orderData';

declare function setTimeZone(name: string): void;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Each offset is in minutes behind UTC, as `getTimezoneOffset` returns it. */
const TIME_ZONES = [
  { name: 'Asia/Tokyo', winterOffset: -540, summerOffset: -540, midnight: '2027-01-14T15:00Z' },
  { name: 'Europe/Berlin', winterOffset: -60, summerOffset: -120, midnight: '2027-01-14T23:00Z' },
  {
    name: 'America/Los_Angeles',
    winterOffset: 480,
    summerOffset: 420,
    midnight: '2027-01-15T08:00Z',
  },
];

function getDefaultDeliveryDate(now: Date): string {
  return resolveDelivery(EMPTY_CART.header, [], '', formatLocalDate(now)).date;
}

describe.each(TIME_ZONES)('in $name', ({ name, winterOffset, summerOffset, midnight }) => {
  beforeEach(() => {
    setTimeZone(name);
    expect(new Date(2027, 0, 15).getTimezoneOffset()).toBe(winterOffset);
    expect(new Date(2027, 6, 15).getTimezoneOffset()).toBe(summerOffset);
  });

  test('case 12: 2027-01-15 saved three times is still Friday 15 January', async () => {
    let app = await TestApp.launch();
    let deliveryDate = '2027-01-15';
    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      app.dispatch(setDeliveryDate(formatLocalDate(parseLocalDate(deliveryDate))));
      await app.waitForWrites();
      app = await app.restart();
      deliveryDate = app.state.cart.header.deliveryDate;
    }

    const order = buildPastOrder([[CABLE, 10]], { deliveryDate });
    expect(buildOrderEmail(order, DEFAULT_SETTINGS, 'en').body).toContain('2027-01-15 (Fri)');
    expect(buildOrderEmail(order, DEFAULT_SETTINGS, 'ja').body).toContain('2027年1月15日(金)');
  });

  test('the date changes at local midnight', () => {
    expect(formatLocalDate(new Date(Date.parse(midnight) - 1))).toBe('2027-01-14');
    expect(formatLocalDate(new Date(midnight))).toBe('2027-01-15');
  });

  test('a date is parsed as local noon', () => {
    expect(parseLocalDate('2027-01-15').getTime()).toBe(Date.parse(midnight) + DAY_MS / 2);
  });

  test('Sunday is the local Sunday', () => {
    expect(['2027-01-16', '2027-01-17', '2027-01-18'].map(isSunday)).toEqual([false, true, false]);
  });

  test('addDays agrees with the UTC calendar', async () => {
    const formatEpochDay = (day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10);
    await fc.assert(
      fc.property(
        fc.integer({ min: 20_000, max: 24_000 }),
        fc.integer({ min: -400, max: 400 }),
        (epochDay, dayCount) => {
          expect(addDays(formatEpochDay(epochDay), dayCount)).toBe(
            formatEpochDay(epochDay + dayCount),
          );
        },
      ),
      { seed: 12, numRuns: 500 },
    );
  });
});

// At each of these times, adding 24 hours gives the wrong day.
test.each([
  ['Europe/Berlin', '2027-03-27T23:30+01:00', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31T00:30+02:00', '2027-11-01'],
  ['America/Los_Angeles', '2027-03-13T23:30-08:00', '2027-03-14'],
  ['America/Los_Angeles', '2027-11-07T00:30-07:00', '2027-11-08'],
])('across a daylight-saving change in %s, the day after %s is %s', (name, time, expectedDate) => {
  setTimeZone(name);
  const now = new Date(time);

  expect(new Date(now.getTime() + DAY_MS).getTimezoneOffset()).not.toBe(now.getTimezoneOffset());
  expect(getDefaultDeliveryDate(now)).toBe(expectedDate);
});
