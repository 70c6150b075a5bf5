import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, dayIn, minuteOfDay, monthIn, toMinutes, toTime } from './calendar-days.js';
import { brandPalette, contrast, darkerSuggestion } from './colors.js';
import { formatDay, formatTime, formatWindow } from './format.js';
import { localeOf } from './languages.js';
import { isLoopbackLink } from './loopback.js';
import { readPhone } from './phone.js';
import { currentPlan } from './plans.js';
import { tidyLine, tidyParagraphs, toAsciiDigits } from './text.js';
import { BUTTON_LIMIT, buttonLabel, phoneOfWhatsAppId } from './whatsapp.js';

const holds = (...args) => fc.assert(fc.property(...args), { seed: 7, numRuns: 300 });

describe('days and times', () => {
  test("follow the business's zone", () => {
    const at = Date.parse('2027-03-31T23:30:00Z');
    expect([
      dayIn(at, 'Europe/London'),
      monthIn(at, 'Europe/London'),
      minuteOfDay(at, 'Europe/London'),
    ]).toEqual(['2027-04-01', '2027-04', 30]);
    expect(dayIn(at, 'America/Chicago')).toBe('2027-03-31');
  });

  test('adding days can be undone, across clock changes and leap days', () => {
    holds(
      fc.integer({ min: -4000, max: 4000 }),
      (count) => addDays(addDays('2027-03-28', count), -count) === '2027-03-28',
    );
  });

  test('times and minutes convert both ways', () => {
    holds(fc.integer({ min: 0, max: 1439 }), (minutes) => toMinutes(toTime(minutes)) === minutes);
  });

  test('are written as the locale writes them', () => {
    expect(formatDay('2027-03-10', 'en-GB')).toBe('Wed 10 Mar');
    expect(formatWindow('09:00', '14:30', 'de-DE')).toBe('09:00–14:30');
    expect(formatWindow('09:00', '14:30', 'en-US')).toMatch(/^9:00\sAM–2:30\sPM$/);
  });
});

describe('brand colours', () => {
  const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

  test('a darker colour is suggested exactly when one is under 3:1, and reaches it', () => {
    holds(color, (chosen) => {
      const suggestion = darkerSuggestion(chosen);
      return contrast(chosen, '#FFFFFF') >= 3
        ? suggestion === null
        : contrast(suggestion, '#FFFFFF') >= 3;
    });
  });

  test('text on or in any brand colour reaches 4.5:1', () => {
    holds(color, color, (primaryColor, accentColor) => {
      const { primary, onPrimary, accentInk } = brandPalette({ primaryColor, accentColor });
      return contrast(onPrimary, primary) >= 4.5 && contrast(accentInk, '#FFFFFF') >= 4.5;
    });
  });
});

describe('phones', () => {
  test.each([
    '020 7946 0123',
    '(020) 7946-0123',
    '+44 (0)20 7946 0123',
    '0044 20.7946.0123',
    '44 20 7946 0123',
    'tel:+442079460123',
    '\u202a+44\u00a020\u00a07946\u20110123\u202c',
    '٠٢٠ ٧٩٤٦ ٠١٢٣',
    '०२० ७९४६ ०१२३',
    '＋４４２０７９４６０１２３',
    '020\t7946\u202f0123\n',
  ])('%j is read in Britain', (typed) => {
    expect(readPhone(typed, 'GB')).toBe('+442079460123');
  });

  test('a number from abroad needs no country, and a national one does', () => {
    expect(readPhone('00 44 20 7946 0123', 'US')).toBe('+442079460123');
    expect(readPhone('+1 202 555 0143', null)).toBe('+12025550143');
    expect(readPhone('020 7946 0123', null)).toBeNull();
  });

  test('any text gives E.164 or nothing', () => {
    holds(fc.string({ unit: 'binary' }), (typed) => /^(\+\d+|null)$/.test(readPhone(typed, 'GB')));
  });

  test("WhatsApp's ids become numbers that can be dialled", () => {
    expect(['554188880123', '5215512345678', '5491123456789'].map(phoneOfWhatsAppId)).toEqual([
      '+5541988880123',
      '+525512345678',
      '+5491123456789',
    ]);
  });
});

describe('text', () => {
  test('digits of any script become ASCII', () => {
    expect(toAsciiDigits('٣ ۴ ৯ ๗ ０')).toBe('3 4 9 7 0');
  });

  test('tidying twice changes nothing, and leaves no control character', () => {
    holds(
      fc.string({ unit: 'binary' }),
      (typed) => tidyLine(tidyLine(typed)) === tidyLine(typed) && !/\p{Cc}/u.test(tidyLine(typed)),
    );
    expect(tidyParagraphs(' one\r\ntwo\0 ')).toBe('one\ntwo');
  });

  test("a WhatsApp button's label fits, and stays well formed", () => {
    holds(
      fc.string({ unit: 'grapheme', maxLength: 30 }),
      (label) => buttonLabel(label).length <= BUTTON_LIMIT && buttonLabel(label).isWellFormed(),
    );
  });
});

test('only links to this machine count as loopback', () => {
  expect(
    ['http://localhost:3000/t/a', 'See http://127.0.0.1/t/a', 'http://[::1]:80/'].every(
      isLoopbackLink,
    ),
  ).toBe(true);
  expect(
    ['https://localhost.example.com/', 'https://track.example.com/t/127.0.0.1'].some(
      isLoopbackLink,
    ),
  ).toBe(false);
});

test('Pro lapses at its expiry', () => {
  const business = { plan: 'pro', planExpiresAt: 1000 };
  expect([
    currentPlan(business, 999),
    currentPlan(business, 1000),
    currentPlan({ ...business, planExpiresAt: null }, 5000),
  ]).toEqual(['pro', 'free', 'pro']);
});

test('English follows the country, and is not American where the country has none of its own', () => {
  const timeIn = (country) => formatTime('14:30', localeOf('en', country));
  expect(['US', 'GB', 'LI', 'BR'].map(timeIn)).toEqual([
    expect.stringMatching(/^2:30\sPM$/),
    '14:30',
    '14:30',
    '14:30',
  ]);
});
