import polyline from '@mapbox/polyline';
import { metresBetween } from '#core/distance.js';

const SHAPE_DECIMALS = 6;
const SAME_PLACE_METRES = 20;

const decodeShape = (shape) =>
  polyline.decode(shape, SHAPE_DECIMALS).map(([lat, lng]) => ({ lat, lng }));

/**
 * Asks what roads a path that was just found runs on, which a route's own answer does not say.
 * The engine walks the path's edges without searching.
 */
export const roadsRequest = (shape) => ({
  encoded_polyline: shape,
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
});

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

/** For a leg whose roads the engine could not list: one road at the engine's average speed. */
function asOneRoad(shape, { length, time }) {
  const speed = (length / time) * 3600 || 1;
  const edge = toEdge({ end_shape_index: shape.length - 1, road_class: 'trunk', speed });
  return { shape, edges: [{ ...edge, limitKph: speed }] };
}

/** A route's leg and the answer to its `roadsRequest` (or null), as `timeRoute` takes them. */
export function readRoads(leg, answer) {
  const legShape = decodeShape(leg.shape);
  if (!answer?.edges.length) return asOneRoad(legShape, leg.summary);
  const shape = answer.shape === leg.shape ? legShape : decodeShape(answer.shape);
  const stopsShort = metresBetween(shape.at(-1), legShape.at(-1)) > SAME_PLACE_METRES;
  return stopsShort ? asOneRoad(legShape, leg.summary) : { shape, edges: answer.edges.map(toEdge) };
}
