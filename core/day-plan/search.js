const EXACT_UP_TO = 8;
// The local search is bounded by work, not by time, so every device gives the same answer.
const VISIT_BUDGET = 1_000_000;
const LONGEST_RUN_MOVED = 3;

/** Tries every order, dropping a branch once it costs as much as the best. */
function searchAll(tour, present) {
  let best = { order: present, cost: tour.costOf(present) };
  function extend(order, rest, van) {
    if (van.cost >= best.cost) return;
    if (rest.length === 0) best = { order, cost: van.cost };
    for (const next of rest) {
      const others = rest.filter((index) => index !== next);
      extend([...order, next], others, tour.visit({ ...van }, next));
    }
  }
  extend([], present, tour.setOff());
  return best.order;
}

/** Always goes on to the stop that can be reached soonest. */
function soonestFirst(tour, present) {
  const order = [];
  const rest = new Set(present);
  const van = tour.setOff();
  while (rest.size > 0) {
    const arrivalAt = (index) => tour.visit({ ...van }, index).time - tour.stops[index].stay;
    const next = [...rest].reduce((a, b) => (arrivalAt(b) < arrivalAt(a) ? b : a));
    tour.visit(van, next);
    order.push(next);
    rest.delete(next);
  }
  return order;
}

/** The ways to rearrange a stretch: reversed, ends swapped, or a short run moved to the other end. */
function rearrangements(stretch) {
  const found = [[...stretch].reverse()];
  if (stretch.length > 3) found.push([stretch.at(-1), ...stretch.slice(1, -1), stretch[0]]);
  for (let run = 1; run <= LONGEST_RUN_MOVED && run * 2 <= stretch.length; run++) {
    found.push(stretch.slice(run).concat(stretch.slice(0, run)));
    found.push(stretch.slice(-run).concat(stretch.slice(0, -run)));
  }
  return found;
}

/** Rearranges stretches of an order, short ones first, until none helps or the budget is spent. */
function improve(tour, start, budget) {
  const order = [...start];
  let vans; // vans[i] is the van before the i-th stop.
  function replay() {
    vans = [tour.setOff()];
    for (const index of order) vans.push(tour.visit({ ...vans.at(-1) }, index));
  }

  function helps(stretch, from) {
    const van = { ...vans[from] };
    const costToBeat = vans[order.length].cost;
    const end = from + stretch.length;
    for (let at = from; at < order.length; at++) {
      budget.visits--;
      tour.visit(van, at < end ? stretch[at - from] : order[at]);
      if (van.cost >= costToBeat) return false;
      // Back on the old order, no sooner and no cheaper: the rest cannot make up for it.
      const old = vans[at + 1];
      const rejoined = at >= end && van.place === old.place;
      if (rejoined && van.cost >= old.cost && van.time >= old.time) return false;
    }
    return true;
  }

  replay();
  for (let improved = true; improved;) {
    improved = false;
    for (let length = 2; length <= order.length; length++) {
      for (let from = 0; from + length <= order.length; from++) {
        if (budget.visits <= 0) return order;
        const stretch = order.slice(from, from + length);
        const better = rearrangements(stretch).find((candidate) => helps(candidate, from));
        if (!better) continue;
        order.splice(from, length, ...better);
        replay();
        improved = true;
      }
    }
  }
  return order;
}

function searchNearby(tour, present) {
  const { stops, costOf } = tour;
  const byCost = (a, b) => costOf(a) - costOf(b);
  const byDeadline = [...present].sort((a, b) => stops[a].closes - stops[b].closes || a - b);
  const budget = { visits: VISIT_BUDGET };
  const starts = [present, byDeadline, soonestFirst(tour, present)].sort(byCost);
  return starts.map((start) => improve(tour, start, budget)).sort(byCost)[0];
}

/** The cheapest order found: the very cheapest for up to eight stops, and never dearer than `present`. */
export const cheapestOrder = (tour, present) =>
  present.length <= EXACT_UP_TO ? searchAll(tour, present) : searchNearby(tour, present);
