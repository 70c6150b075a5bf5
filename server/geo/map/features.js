import { readOsm } from '../region/read-osm.js';
import { areaStyle, lineStyle, pointStyle } from './classify.js';
import { boxAround, centreOf, growBox, isClosed, project, wind } from './geometry.js';
import { seaRings } from './sea.js';

const SEA = areaStyle({ natural: 'water' });
const LAND_SAMPLE_SIZE = 200;

const projectAll = (points) => points.map(([lat, lng]) => project(lat, lng));

/** Streams what the map draws of an extract, as styled features with projected points. */
export async function readFeatures(pbfPath, { scratchDir, onFeature, onProgress }) {
  const coastlines = [];
  const box = boxAround([]);
  const land = createSample(LAND_SAMPLE_SIZE);

  const add = (style, shape, points) => onFeature({ ...style, shape, points });
  const addRing = (style, ring) => add({ ...style, name: '' }, 'area', ring);

  function addArea(style, outer, inner) {
    for (const ring of outer) addRing(style, wind(ring, { isHole: false }));
    for (const ring of inner) addRing(style, wind(ring, { isHole: true }));
    if (style.name && style.nameZoom < Infinity) {
      const label = { ...style, kind: `${style.kind}Name`, minZoom: style.nameZoom };
      add(label, 'point', [centreOf(outer[0])]);
    }
  }

  function onNode({ tags, lat, lng }) {
    const style = pointStyle(tags);
    if (style) add(style, 'point', [project(lat, lng)]);
  }

  function onWay({ tags, points: locations }) {
    if (locations.length < 2) return;
    const points = projectAll(locations);
    const [line, area, label] = [lineStyle(tags), areaStyle(tags), pointStyle(tags)];
    const isCoast = tags.natural === 'coastline';
    if (line) add(line, 'line', points);
    else if (area && isClosed(points)) addArea(area, [points], []);
    if (label) add(label, 'point', [centreOf(points)]);

    if (isCoast) coastlines.push(points);
    if (line?.kind === 'street') land.offer(points[0]);
    if (isCoast || tags.highway) for (const point of points) growBox(box, point);
  }

  function onRelation({ tags, rings }) {
    const style = tags.type === 'multipolygon' && areaStyle(tags);
    if (!style) return;
    const { outer, inner } = rings();
    if (outer.length > 0) addArea(style, outer.map(projectAll), inner.map(projectAll));
  }

  await readOsm(pbfPath, { scratchDir, onNode, onWay, onRelation, onProgress });
  for (const ring of seaRings(coastlines, box, land.items())) addRing(SEA, ring);
}

/** Keeps at most `size` of the items offered, evenly spread. */
function createSample(size) {
  let kept = [];
  let offered = 0;
  let stride = 1;
  return {
    items: () => kept,
    offer(item) {
      if (offered++ % stride === 0) kept.push(item);
      if (kept.length < size) return;
      kept = kept.filter((_, index) => index % 2 === 0);
      stride *= 2;
    },
  };
}
