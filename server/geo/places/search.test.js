import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { JOB_LIMITS } from '#core/job-limits.js';
import { placeId as placeIdSchema } from '#core/schemas/job.js';
import { cases, indexOf } from './test-index.js';

const ALDERWICK = { city: 'Alderwick', postcode: 'AW1 2BD', country: 'GB' };
const farTown = (index) => ({ lat: 52 + index * 0.03, lng: -1 - (index % 7) * 0.1 });

const { first, suggest, resolve, sample } = await indexOf((map) => {
  map.node([51.505, -0.1], { place: 'town', name: 'Alderwick' });
  map.node([51.51, -0.09], { place: 'suburb', name: 'Northgate' });
  map.street('Tansy Row', [51.5, -0.1], ['1', '9', '12', '12A', '20-22', '30;32'], ALDERWICK);
  map.street('Pansy Row', [51.501, -0.1], ['41'], ALDERWICK);
  map.street("St Mary's Road", [51.502, -0.1], ['5'], ALDERWICK);
  map.street('Meadow Lane', [51.503, -0.1], ['7'], ALDERWICK);
  map.street('Brownhill Avenue', [51.504, -0.1], ['3', '3 1/2'], ALDERWICK);
  map.street('West 5th Street', [51.505, -0.1], ['5', '42'], ALDERWICK);
  map.street('Alderwick Road', [51.506, -0.1], ['7'], ALDERWICK);
  map.street('Empty Walk', [51.507, -0.1], [], {}, { old_name: 'Gallows Walk' });
  map.house([51.5, -0.092], { ...ALDERWICK, street: 'Tansy Row', housename: 'The Old Forge' });
  for (let index = 0; index < 100; index++) {
    const { lat, lng } = farTown(index);
    const numbers = index === 77 ? ['1', '250'] : ['1'];
    map.street('High Street', [lat, lng], numbers, {
      city: `Town ${index}`,
      postcode: `T${index} 1AA`,
    });
  }
});

describe('as people type', () => {
  test.each(
    cases(`
    12 Tansy Row => 12 Tansy Row
    tansy row 12 => 12 Tansy Row
    12 tan => 12 Tansy Row
    12 tans r => 12 Tansy Row
    12Tansy ROW, => 12 Tansy Row
    12 Tasny Row => 12 Tansy Row
    12 Tansy Road => 12 Tansy Row
    12 Tansy Row Alderwick => 12 Tansy Row
    12 Tansy Row, Alderwik => 12 Tansy Row
    12 Tansy Row aw12bd => 12 Tansy Row
    12 Tansy Row, Northgate, Alderwick, AW1 2BD, United Kingdom => 12 Tansy Row
    12 Tansy Row, Alderwick ZZ9 9ZZ => 12 Tansy Row
    １２ Tansy Row => 12 Tansy Row
    १२ Tansy Row => 12 Tansy Row
    GB-1234 Alderwick, 12 Tansy Row => 12 Tansy Row
    12-a Tansy Row => 12A Tansy Row
    Tansy Row 12 a => 12A Tansy Row
    20 – 22 Tansy Row => 20-22 Tansy Row
    22 Tansy Row => 20-22 Tansy Row
    32 Tansy Row => 32 Tansy Row
    3/12 Tansy Row => 3/12 Tansy Row
    Flat 3 12 Tansy Row => Flat 3, 12 Tansy Row
    Flat B, 12 Tansy Row => Flat B, 12 Tansy Row
    12 Tansy Row Apt. 4B, Alderwick => Apt. 4B, 12 Tansy Row
    12 Tansy Row #4 => #4, 12 Tansy Row
    2nd floor, 12 Tansy Row => 2nd floor, 12 Tansy Row
    Rose Cottage, 12 Tansy Row => Rose Cottage, 12 Tansy Row
    the old forge, tansy row => The Old Forge, Tansy Row
    5 saint marys rd => 5 St Mary's Road
    5 St. Mary’s Road => 5 St Mary's Road
    3 Brown hill Ave => 3 Brownhill Avenue
    3 1/2 Brownhill Ave => 3 1/2 Brownhill Avenue
    3 Brwonhi => 3 Brownhill Avenue
    42 W 5th St => 42 West 5th Street
    5 west fifth street => 5 West 5th Street
    7 Alderwick => 7 Alderwick Road`),
  )('%s', (typed, address) => expect(first(typed)).toBe(`${address}, Alderwick AW1 2BD`));
});

describe('what the map lacks is offered as typed, and marked approximate', () => {
  test.each(
    cases(`
    41 Tansy Row => 41 Tansy Row, Alderwick AW1 2BD
    12 B Tansy Row => 12 B Tansy Row, Alderwick AW1 2BD
    Tansy Row => Tansy Row, Alderwick AW1 2BD
    Rose Cottage, Tansy Row => Rose Cottage, Tansy Row, Alderwick AW1 2BD
    4 Gallows Walk => 4 Empty Walk, Alderwick
    7 Kiln Meadow Lane, Alderwick => 7 Kiln Meadow Lane, Alderwick
    7 Kiln Meadow Alderwick => 7 Kiln Meadow, Alderwick
    Flat 1, 7 Kiln Meadow, AW1 2BD => Flat 1, 7 Kiln Meadow, AW1 2BD, Alderwick
    Kiln Meadow, Northgate => Kiln Meadow, Northgate, Alderwick
    alderw => Alderwick
    Northgate => Northgate, Alderwick
    aw1 2bd => Alderwick AW1 2BD
    AW1 => Alderwick AW1`),
  )('%s', (typed, text) => expect(first(typed)).toBe(`${text} ~`));

  test('a missing number lies between its neighbours on the same side', () => {
    expect(suggest('3 Tansy Row')[0].lng).toBeCloseTo(-0.1 + 0.001 / 4, 6);
  });

  test('a missing street lies at the most exact area typed', () => {
    expect(suggest('7 Kiln Meadow, Northgate, Alderwick')[0]).toMatchObject({
      lat: 51.51,
      lng: -0.09,
    });
  });
});

test.each([
  '',
  ' , ',
  '987',
  'Flat 3',
  'qwzx',
  '12 qwzx plmk',
  'Kiln Meadow 7',
  '7 Kiln Meadow Lane',
  '" OR *',
  '🚐',
])('nothing is offered for %j', (typed) => expect(suggest(typed)).toEqual([]));

describe('among a hundred High Streets', () => {
  test('the nearest is first', () => {
    for (const index of [0, 41, 99]) {
      expect(first('1 high st', { near: farTown(index) })).toContain(`Town ${index} `);
    }
  });

  test('a typed town or postcode outweighs nearness', () => {
    expect(first('1 High Street, T63 1AA', { near: farTown(2) })).toContain('Town 63 ');
  });

  test('the one with the number is first, unless another is much nearer', () => {
    expect(first('250 High Street')).toBe('250 High Street, Town 77 T77 1AA');
    expect(first('250 High Street', { near: farTown(2) })).toBe('250 High Street, Town 2 ~');
  });
});

describe('placeIds', () => {
  const pieces = [
    '12',
    'a',
    '41',
    'Tansy',
    'Row',
    'high',
    'st',
    'Flat 3',
    'Alderwick',
    'AW1',
    '-',
    '/',
    ',',
    '路',
  ];
  const typedText = fc
    .array(
      fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...pieces) }, fc.string({ unit: 'binary' })),
    )
    .map((parts) => parts.join(' '));

  test('whatever is typed, each suggestion resolves to itself and fits a job', () => {
    const property = fc.property(typedText, (typed) => {
      for (const suggestion of suggest(typed)) {
        expect(resolve(placeIdSchema.parse(suggestion.placeId))).toEqual(suggestion);
        expect([...suggestion.text].length).toBeLessThanOrEqual(JOB_LIMITS.addressText);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 600 });
  });

  test('an altered or made-up one resolves to nothing', () => {
    const [{ placeId }] = sample(1, 1);
    const altered = [...placeId].map((letter, at) =>
      [...placeId].with(at, letter === 'A' ? 'B' : 'A').join(''),
    );
    for (const id of [...altered, '', 'undefined', '51.5,-0.1']) expect(resolve(id)).toBeNull();
  });

  test('one with a correct checksum still cannot leave the places of the map', () => {
    function forge(contents) {
      const body = Buffer.from(JSON.stringify(contents)).toString('base64url');
      return resolve(
        createHash('sha256').update(`test.${body}`).digest('base64url').slice(0, 10) + body,
      );
    }
    const real = forge([1, '', '', '', '', '']);
    expect(forge([1, '999999999', '', '', '', '', 10, 20]).lat).toBe(real.lat);
    for (const contents of [
      {},
      [1],
      [1e9, '', '', '', '', ''],
      [1, '\0', '', '', '', ''],
      ['1', 2],
    ]) {
      expect(forge(contents)).toBeNull();
    }
  });
});

test('a town beyond the map is kept as typed, beside the street of the same name', () => {
  const typed = '12 Tansy Row, Overbeck OB4 7QT';
  const [asTyped, namesake] = suggest(typed);
  expect(asTyped).toMatchObject({ text: typed, approximate: true });
  expect(resolve(asTyped.placeId)).toEqual(asTyped);
  expect(namesake.text).toBe('12 Tansy Row, Alderwick AW1 2BD');
  // Without a postcode it may be only a hamlet that the map does not name.
  expect(suggest('12 Tansy Row, Overbeck').map(({ text }) => text)).toEqual([
    namesake.text,
    '12 Tansy Row, Overbeck',
    '12A Tansy Row, Alderwick AW1 2BD',
  ]);
});
