import { createContext } from 'react';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { lockScroll } from './scroll-lock';

// Within this distance of the top or bottom edge, the finger scrolls the list.
const EDGE = 80;
const FASTEST_POINTS_A_MS = 1;
const MARGIN = 8;
const AT_REST = { lifted: null, shifts: {} };

export const DragContext = createContext(null);

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

function boxOf(view) {
  const { top, width, height } = view.getBoundingClientRect();
  return { top, width, height, bottom: top + height };
}

/** A row changes places with each one whose middle its leading edge has passed. */
function arrange(boxes, lifted, travel) {
  const others = boxes.filter((box) => box !== lifted);
  const isAbove = (box) => box.top < lifted.top;
  const staysAbove = (box) =>
    box.top + box.height / 2 < (isAbove(box) ? lifted.top : lifted.bottom) + travel;
  const passed = others.filter((box) => isAbove(box) !== staysAbove(box));
  const order = [...others.filter(staysAbove), lifted, ...others.filter((box) => !staysAbove(box))];
  return {
    ids: order.map(({ id }) => id),
    shifts: Object.fromEntries(passed.map(({ id }) => [id, -Math.sign(travel) * lifted.height])),
  };
}

/** From -1 at the top edge to 1 at the bottom, but never against the way the finger has come. */
function pullOf(y, startY, { top, bottom }) {
  if (y < startY) return clamp((y - top - EDGE) / EDGE, -1, 0);
  return y > startY ? clamp((y - bottom + EDGE) / EDGE, 0, 1) : 0;
}

/** Reordering by drag. Rows are measured only when one is lifted, so a list at rest pays nothing. */
export function createDrag(fingerY) {
  const store = createStore(() => AT_REST);
  const rows = new Map();
  let views;
  let held = null;

  /** Takes refs to the `viewport` and the `scroller` in it. */
  function attach(refs) {
    views = refs;
  }

  const offsetOf = (box) => box.top - boxOf(views.scroller.current.getInnerViewRef()).top;

  /** Scrolls a row to the top, unless it already starts in the upper half. */
  function reveal(view) {
    const [box, { top, height }] = [boxOf(view), boxOf(views.viewport.current)];
    if (box.top < top + height / 2) return;
    views.scroller.current.scrollTo({ y: offsetOf(box) - MARGIN, animated: false });
  }

  /** Starts to follow the finger, and returns the function that takes one frame's step. */
  function startFollowing(id, startY) {
    const viewport = boxOf(views.viewport.current);
    const startScroll = offsetOf(viewport);
    const boxes = [...rows]
      .map(([rowId, { view }]) => ({ id: rowId, ...boxOf(view) }))
      .sort((a, b) => a.top - b.top);
    const lifted = boxes.find((box) => box.id === id);
    const leastScroll = Math.min(0, boxes[0].top - viewport.top);
    const mostScroll = Math.max(0, boxes.at(-1).bottom - viewport.bottom);
    let scrolled = 0;

    return (elapsedMs) => {
      const y = fingerY.get();
      const step = pullOf(y, startY, viewport) * FASTEST_POINTS_A_MS * elapsedMs;
      if (step) {
        scrolled = clamp(scrolled + step, leastScroll, mostScroll);
        views.scroller.current.scrollTo({ y: startScroll + scrolled, animated: false });
      }
      const { ids, shifts } = arrange(boxes, lifted, y - startY + scrolled);
      if (!shallow(shifts, store.getState().shifts)) store.setState({ shifts });
      return ids;
    };
  }

  function lift(id, startY) {
    if (held || !rows.has(id)) return;
    const { view, content } = rows.get(id);
    const { top, width } = boxOf(view);
    const place = { top: top - boxOf(views.viewport.current).top, width };
    store.setState({ lifted: { id, startY, place, content }, shifts: {} });

    function onFrame(at) {
      // Not measured sooner, since a browser knows the size of off-screen rows only after the lift.
      held.follow ??= startFollowing(id, startY);
      held.follow(at - (held.lastAt ?? at));
      held.lastAt = at;
      held.frame = requestAnimationFrame(onFrame);
    }
    held = { id, frame: requestAnimationFrame(onFrame), unlockScroll: lockScroll() };
  }

  /** Lets go of row `id`. The rows stay as they were dragged until `onReorder` has moved them. */
  async function drop(id, onReorder) {
    if (held?.id !== id) return;
    const ids = held.follow?.(0);
    cancelAnimationFrame(held.frame);
    held.unlockScroll();
    held = null;
    if (Object.keys(store.getState().shifts).length > 0) await onReorder?.(ids);
    if (!held) store.setState(AT_REST);
  }

  return { store, rows, fingerY, attach, reveal, lift, drop };
}
