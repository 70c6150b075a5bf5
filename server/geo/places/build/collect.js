import { readOsm } from '../../region/read-osm.js';
import { KIND } from '../schema.js';
import { collectAddresses } from './collect-addresses.js';
import { boundsOf, centreOf, measure } from './lines.js';
import { clean, createNamer, inserter, joinList } from './staging.js';
import { createStyleGuesser } from './style.js';
import { collectSurroundings, SETTLEMENTS } from './surroundings.js';

const DRIVABLE =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road)$/;
const HAS_DOORS =
  /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|road|pedestrian|track)$/;
const OTHER_NAME = /^((alt|old|official|short|loc|int)_name|name:([a-z]{2}|ja-Latn|zh-Han[st]))$/;
const MOST_ALIASES = 8;
const ROAD_POINT_METRES = 300;

function aliasesOf(tags) {
  const others = Object.keys(tags).filter((tag) => OTHER_NAME.test(tag));
  const names = others.flatMap((tag) => tags[tag].split(';'));
  // Capitals are named in a hundred languages. A name that is part of the main one is local.
  const rank = (name) => (tags.name.includes(name) ? 0 : name === tags['name:en'] ? 1 : 2);
  return joinList(names.sort((a, b) => rank(a) - rank(b)).slice(0, MOST_ALIASES));
}

const middleOf = (points) => (points.length > 0 ? centreOf(boundsOf(points)) : null);

/**
 * Reads an extract into the staging tables. Returns how it writes addresses, and the bounds
 * of its roads, which are null when it has none.
 */
export async function collect(db, pbfPath, { scratchDir, onProgress }) {
  const { addAddress, addInterpolation, addStreetRelation } = collectAddresses(db);
  const { addSettlement, addBoundary } = collectSurroundings(db);
  const addPoint = inserter(db, 'staging.points');
  const addArea = inserter(db, 'staging.areas');
  const named = createNamer();
  const style = createStyleGuesser();
  let bounds;

  function addTown(tags, point, isAnchor) {
    const size = Number.parseInt(tags.population, 10) || SETTLEMENTS.get(tags.place)?.size || 0;
    const town = { ...named(tags.name), ...point, aliases: aliasesOf(tags) };
    addArea({ ...town, kind: KIND.town, size, isMapped: 1, isAnchor });
  }

  function addRoad({ tags, points }) {
    const { metres, at } = measure(points);
    const count = Math.max(1, Math.round(metres / ROAD_POINT_METRES));
    const postcode = clean(tags.postal_code?.split(';')[0]);
    const road = { ...named(tags.name), aliases: aliasesOf(tags), postcode };
    for (let part = 0.5; part < count; part++) addPoint({ ...road, ...at(part / count) });
    style.seeRoad(road.name);
  }

  /** What nodes, ways and relations may all be: an address or a settlement. */
  function addFeature(type, element, locate) {
    const { tags } = element;
    addAddress(type, element, locate);
    style.seeCountry(tags['addr:country']);
    const point = tags.name && SETTLEMENTS.has(tags.place) && locate();
    if (!point) return;
    addSettlement(tags, point);
    addTown(tags, point, Number(type === 'node'));
  }

  await readOsm(pbfPath, {
    scratchDir,
    onProgress,
    onNode: (node) => addFeature('node', node, () => ({ lat: node.lat, lng: node.lng })),
    onWay(way) {
      const { tags, points } = way;
      if (DRIVABLE.test(tags.highway)) bounds = boundsOf(points, bounds);
      if (tags.name && HAS_DOORS.test(tags.highway)) addRoad(way);
      if (tags['addr:interpolation']) addInterpolation(way);
      addFeature('way', way, () => middleOf(points));
    },
    onRelation(relation) {
      const { tags, rings } = relation;
      if (tags.type === 'associatedStreet' || tags.type === 'street') {
        return addStreetRelation(relation);
      }
      const municipality = addBoundary(relation);
      if (municipality) addTown(tags, municipality, 0);
      addFeature('relation', relation, () => middleOf(rings().outer.flat()));
    },
  });
  return { bounds: bounds ?? null, style: style.result() };
}
