import polyline from '@mapbox/polyline';
import { metresBetween } from '#core/distance.js';
import { nullIfNoWay } from './requests.js';

const SHAPE_DECIMALS = 6;
const SAME_PLACE_METRES = 20;

export const decodeShape = (shape) =>
  polyline.decode(shape, SHAPE_DECIMALS).map(([lat, lng]) => ({ lat, lng }));

export const encodeShape = (shape) =>
  polyline.encode(
    shape.map(({ lat, lng }) => [lat, lng]),
    SHAPE_DECIMALS,
  );

const ROADS_REQUEST = {
  costing: 'auto',
  shape_match: 'walk_or_snap',
  filters: {
    action: 'include',
    attributes: [
      'shape',
      'edge.end_shape_index',
      'edge.road_class',
      'edge.use',
      'edge.speed',
      'edge.speed_limit',
      'edge.density',
      'edge.traffic_signal',
      'node.traffic_signal',
      'node.intersecting_edge.road_class',
    ],
  },
};

// Maps differ greatly in how many driveways and car parks they draw, so those do not count.
const isStreet = (edge) => edge.road_class !== 'service_other';

const toEdge = (edge) => ({
  lastPoint: edge.end_shape_index,
  roadClass: edge.road_class,
  isRamp: edge.use === 'ramp' || edge.use === 'turn_channel',
  isFerry: edge.use === 'ferry' || edge.use === 'rail-ferry',
  engineKph: edge.speed,
  // A road without a limit has the word "unlimited" here.
  limitKph: Number(edge.speed_limit) || null,
  density: edge.density ?? 0,
  hasSignal: Boolean(edge.traffic_signal || edge.end_node?.traffic_signal),
  sideRoads: edge.end_node?.intersecting_edges?.filter(isStreet).length ?? 0,
});

/**
 * The `{shape, edges}` of a path that was just found, as `timeRoute` takes them, or null if the
 * engine cannot list them. A route's own answer does not say which roads it runs on, so the engine
 * walks the path's edges, without searching.
 */
export async function findRoads(actor, encodedPath) {
  const answer = await actor
    .traceAttributes({ ...ROADS_REQUEST, encoded_polyline: encodedPath })
    .catch(nullIfNoWay);
  if (!answer?.edges.length) return null;
  const shape = decodeShape(answer.shape);
  const stopsShort =
    answer.shape !== encodedPath &&
    metresBetween(shape.at(-1), decodeShape(encodedPath).at(-1)) > SAME_PLACE_METRES;
  return stopsShort ? null : { shape, edges: answer.edges.map(toEdge) };
}

/** For a leg whose roads the engine could not list: one road at the engine's average speed. */
export function asOneRoad(leg) {
  const shape = decodeShape(leg.shape);
  const speed = (leg.summary.length / leg.summary.time) * 3600 || 1;
  const edge = toEdge({ end_shape_index: shape.length - 1, road_class: 'trunk', speed });
  return { shape, edges: [{ ...edge, limitKph: speed }] };
}
