// Which town a point is in, for the many addresses and roads whose tags do not say.
import { metresBetween } from '#core/distance.js';
import { boundsOf, centreOf, ringContains } from './lines.js';
import { clean, inserter } from './staging.js';

/** How far each kind of place usually reaches, in metres, and how many people it has. */
export const SETTLEMENTS = new Map([
  ['city', { role: 'town', radius: 12_000, size: 100_000 }],
  ['town', { role: 'town', radius: 6000, size: 10_000 }],
  ['village', { role: 'town', radius: 3000, size: 1000 }],
  ['hamlet', { role: 'district', radius: 800, size: 50 }],
  ['borough', { role: 'district', radius: 3000, size: 5000 }],
  ['suburb', { role: 'district', radius: 2000, size: 1000 }],
  ['quarter', { role: 'district', radius: 1000, size: 300 }],
  ['neighbourhood', { role: 'district', radius: 600, size: 100 }],
]);

const BOUNDARY_ROLES = { 6: 'county', 7: 'municipality', 8: 'municipality', 9: 'ward', 10: 'ward' };
const MOST_RING_POINTS = 400;
const METRES_A_DEGREE = 111_195;
const CELLS_A_DEGREE = 100;

function boundaryOf(tags) {
  if (tags.boundary === 'postal_code') return { role: 'postcode', name: clean(tags.postal_code) };
  if (tags.boundary !== 'administrative') return {};
  return { role: BOUNDARY_ROLES[Number(tags.admin_level)], name: clean(tags.name) };
}

export function collectSurroundings(db) {
  const add = inserter(db, 'staging.surroundings');

  function addSettlement(tags, { lat, lng }) {
    const { role, radius } = SETTLEMENTS.get(tags.place);
    const north = radius / METRES_A_DEGREE;
    const east = north / Math.cos((lat * Math.PI) / 180);
    const box = { south: lat - north, north: lat + north, west: lng - east, east: lng + east };
    add({ ...box, role, name: clean(tags.name), radius });
  }

  /** Returns the middle of the boundary if it is a municipality's. */
  function addBoundary({ tags, rings }) {
    const { role, name } = boundaryOf(tags);
    if (!role || !name) return null;
    const outer = rings().outer.sort((a, b) => b.length - a.length);
    for (const points of outer) {
      const stride = Math.ceil(points.length / MOST_RING_POINTS);
      const ring = new Float32Array(points.filter((_, index) => index % stride === 0).flat());
      add({ ...boundsOf(points), role, name, ring: Buffer.from(ring.buffer) });
    }
    return role === 'municipality' && outer.length > 0 ? centreOf(boundsOf(outer[0])) : null;
  }

  return { addSettlement, addBoundary };
}

/** Call once everything is staged. Gives `locate(point)` -> `{town, postcode, names}`. */
export function createLocator(db) {
  const cell = (degrees) => `cast((${degrees} + 180) * ${CELLS_A_DEGREE} as integer)`;
  db.exec(`insert or ignore into staging.town_cells
    select ${cell('lat')} as row, ${cell('lng')} as col, town from staging.points
    where town <> '' group by row, col, town order by row, col, count(*) desc`);
  const taggedNearby = db
    .prepare(
      `with here (r, c) as (select ${cell(':lat')}, ${cell(':lng')})
       select town from here, staging.town_cells
       where row in (r - 1, r, r + 1) and col between c - :reach and c + :reach
         and abs(row - r) <= :reach
       order by abs(row - r) + abs(col - c) limit 1`,
    )
    .pluck();
  const around = db.prepare(`select * from staging.surroundings
    where south <= :lat and north >= :lat and west <= :lng and east >= :lng`);

  /** Under 1 when the point is in the area; the lower, the more surely. */
  function remoteness(area, point) {
    if (!area.ring) return metresBetween(centreOf(area), point) / area.radius;
    const ring = new Float32Array(new Uint8Array(area.ring).buffer);
    // Of two boundaries, the smaller is the closer description.
    return ringContains(ring, point) ? (area.north - area.south) / 180 : Infinity;
  }

  return function locate({ lat, lng }) {
    const areas = around
      .all({ lat, lng })
      .map((area) => ({ ...area, remoteness: remoteness(area, { lat, lng }) }))
      .filter((area) => area.remoteness < 1)
      .sort((a, b) => a.remoteness - b.remoteness);
    const best = (role) => areas.find((area) => area.role === role)?.name;
    const tagged = (reach) => taggedNearby.get({ lat, lng, reach });
    const town = tagged(0) ?? best('town') ?? best('municipality') ?? tagged(1) ?? best('district');
    const names = ['town', 'district', 'ward', 'municipality', 'county'].map(best);
    return { town: town ?? '', postcode: best('postcode') ?? '', names: names.filter(Boolean) };
  };
}
