import { measureLine } from './measure-line.js';
import { LABELS } from './style.js';

const FONT = 'system-ui, sans-serif';
const HALO = 'rgb(255 255 255 / 90%)';
const CELL = 8;
const SEARCH_STEP = 18;
const REPEAT_DISTANCE = 240;
const MAX_LETTER_TURN = 0.3;
const MAX_TURN = 1.1;
const STRAIGHT_TURN = 0.14;

// Other scripts join or stack their letters, so their names are written whole, on a straight run.
const SEPARATE_LETTERS = /^[ -\u02ff\u0370-\u052f\u1e00-\u1fff\u2010-\u2027\u3000-\ud7af]*$/;

/** Writes the names of a scene (see paintShapes), the most important first, where there is room. */
export function paintLabels(context, scene) {
  const room = createRoom(scene);
  context.setLineDash([]);
  Object.assign(context, { textAlign: 'center', textBaseline: 'middle', lineWidth: 2.6 });

  for (const [kind, style] of Object.entries(LABELS)) {
    if (scene.zoom < style.fromZoom) continue;
    const size = style.along && scene.zoom >= 17 ? style.size + 1 : style.size;
    context.font = `${style.weight} ${size}px ${FONT}`;
    context.fillStyle = style.color;
    context.strokeStyle = style.bare ? 'transparent' : HALO;

    for (const { name, points } of namedFeatures(scene, kind)) {
      const text = { name, size, width: context.measureText(name).width };
      const layouts = style.along ? layoutsAlong(context, text, points) : [layoutAt(text, points)];
      for (const runs of layouts) {
        if (room.claim(kind === 'number' ? null : name, runs, size)) write(context, runs);
      }
    }
  }
}

function namedFeatures({ tiles, scale, width, height }, kind) {
  const isInView = ({ x, y }) => x > 0 && y > 0 && x < width && y < height;
  return tiles
    .flatMap(({ kinds, left, top }) =>
      (kinds.get(kind)?.features ?? []).map(({ name, points }) => ({
        name,
        points: points.map(({ x, y }) => ({ x: left + x * scale, y: top + y * scale })),
      })),
    )
    .filter(({ points }) => points.length > 1 || isInView(points[0]));
}

// A layout is a list of runs {text, x, y, angle, width}: the whole name, or one run a letter.
const layoutAt = ({ name, width }, [point]) => [{ text: name, ...point, angle: 0, width }];

/** The places where a name fits its line, from the middle outwards. */
function* layoutsAlong(context, { name, width }, points) {
  const line = measureLine(points);
  const slack = (line.length - width) / 2 - CELL;
  if (slack < 0) return;
  const letters = [...name].map((text) => ({ text, width: context.measureText(text).width }));

  for (let shift = 0; shift <= slack; shift = shift > 0 ? -shift : SEARCH_STEP - shift) {
    const middle = line.length / 2 + shift;
    const [first, last] = [line.pointAt(middle - width / 2), line.pointAt(middle + width / 2)];
    const direction = last.x < first.x ? -1 : 1;
    let distance = middle - (direction * width) / 2;
    const runs = letters.map((letter) => {
      const centre = distance + (direction * letter.width) / 2;
      distance += direction * letter.width;
      return { ...letter, ...line.pointAt(centre), angle: line.angleAt(centre, direction) };
    });

    const turns = runs.slice(1).map((run, index) => turnBetween(runs[index].angle, run.angle));
    const totalTurn = turns.reduce((sum, turn) => sum + turn, 0);
    if (totalTurn < STRAIGHT_TURN) {
      yield [
        { text: name, ...line.pointAt(middle), angle: line.angleAt(middle, direction), width },
      ];
    } else if (totalTurn < MAX_TURN && Math.max(...turns) < MAX_LETTER_TURN) {
      if (SEPARATE_LETTERS.test(name)) yield runs;
    }
  }
}

const turnBetween = (a, b) => Math.abs(Math.atan2(Math.sin(b - a), Math.cos(b - a)));

/** Remembers which cells of the canvas hold a name, and where each name already stands. */
function createRoom({ width, height }) {
  const taken = new Set();
  const written = new Map();
  const cellOf = (x, y) => Math.floor(y / CELL) * 4096 + Math.floor(x / CELL);

  function cellsUnder(runs, size) {
    const cells = [];
    for (const run of runs) {
      for (let along = -run.width / 2 - CELL; along <= run.width / 2 + CELL; along += CELL / 2) {
        const [x, y] = [run.x + along * Math.cos(run.angle), run.y + along * Math.sin(run.angle)];
        if (x < 0 || y < 0 || x > width || y > height) return null;
        const reach = size / 2;
        cells.push(cellOf(x, y), cellOf(x, y - reach), cellOf(x, y + reach));
        cells.push(cellOf(x - reach, y), cellOf(x + reach, y));
      }
    }
    return cells;
  }

  return {
    claim(name, runs, size) {
      const { x, y } = runs[runs.length >> 1];
      const others = written.get(name) ?? [];
      if (others.some((at) => Math.hypot(at.x - x, at.y - y) < REPEAT_DISTANCE)) return false;
      const cells = cellsUnder(runs, size);
      if (!cells || cells.some((cell) => taken.has(cell))) return false;
      for (const cell of cells) taken.add(cell);
      if (name) written.set(name, [...others, { x, y }]);
      return true;
    },
  };
}

// All halos first, or each would rub out the letter before it.
function write(context, runs) {
  for (const paint of ['strokeText', 'fillText']) {
    for (const { text, x, y, angle } of runs) {
      context.save();
      context.translate(x, y);
      context.rotate(angle);
      context[paint](text, 0, 0);
      context.restore();
    }
  }
}
