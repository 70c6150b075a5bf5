import { describe, expect, test } from 'vitest';
import { areaStyle, lineStyle } from './classify.js';
import { cutIntoTiles } from './cut.js';
import { joinLines, signedArea } from './geometry.js';
import { extentAt } from './grid.js';
import { seaRings } from './sea.js';

const pointsOf = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

/** The pieces at zoom 15 of a shape given in tiles of that zoom. */
function piecesOf(style, shape, text) {
  const points = pointsOf(text).map((point) => point.map((tiles) => tiles / 2 ** 15));
  const pieces = [];
  cutIntoTiles({ ...style, shape, points }, (z, x, y, name, piece) => {
    if (z === 15) pieces.push({ x, y, name, piece });
  });
  return pieces;
}

describe('cutting into tiles', () => {
  test('a street goes on in the next tile exactly where it left the last', () => {
    const street = lineStyle({ highway: 'residential', name: 'Tansy Row' });
    expect(piecesOf(street, 'line', '100.5,7.25 101.5,7.75')).toEqual([
      { x: 100, y: 7, name: 'Tansy Row', piece: pointsOf('1024,512 2048,1024') },
      { x: 101, y: 7, name: 'Tansy Row', piece: pointsOf('0,1024 1024,1536') },
    ]);
  });

  test('a lake fills a tile that none of its shores touch', () => {
    const lake = areaStyle({ natural: 'water' });
    const pieces = piecesOf(lake, 'area', '0.5,0.5 4.5,0.5 4.5,4.5 0.5,4.5 0.5,0.5');
    expect(pieces).toHaveLength(25);
    const { piece } = pieces.find(({ x, y }) => x === 2 && y === 2);
    expect(signedArea(piece)).toBeGreaterThanOrEqual(extentAt(15) ** 2);
  });

  test('a tag named like a built-in property draws nothing', () => {
    expect(lineStyle({ highway: 'constructor' })).toBeNull();
    expect(areaStyle({ landuse: '__proto__' })).toBeNull();
  });
});

test('lines are joined end to end, whatever their order and direction', () => {
  const lines = ['1,0 2,0', '3,0 2,0', '9,9 8,8', '0,0 1,0'].map(pointsOf);
  expect(joinLines(lines)).toEqual(['0,0 1,0 2,0 3,0', '9,9 8,8'].map(pointsOf));
});

describe('the sea', () => {
  const box = [0, 0, 10, 10];
  const westCoast = ['4,5 4,9', '4,1 4,5'].map(pointsOf);

  test('lies to the right of the coastline, with its islands cut out', () => {
    const island = pointsOf('1,1 1,2 2,2 2,1 1,1');
    const rings = seaRings([...westCoast, island], box, pointsOf('7,5 1.5,1.5'));
    expect(rings.map(signedArea)).toEqual([40, -1]);
  });

  test('surrounds a region that is an island', () => {
    const island = pointsOf('2,2 2,8 8,8 8,2 2,2');
    expect(seaRings([island], box, pointsOf('5,5')).map(signedArea)).toEqual([100, -36]);
  });

  test('is left out when it would flood the streets', () => {
    expect(seaRings(westCoast, box, pointsOf('2,5 7,5'))).toEqual([]);
  });
});
