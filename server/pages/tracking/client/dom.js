export const byId = (id) => document.getElementById(id);

/** Writes only a change, so that a screen reader announces each minute once. */
export function setText(id, text) {
  const element = byId(id);
  if (element.textContent !== text) element.textContent = text;
}

export function setShown(id, isShown) {
  byId(id).hidden = !isShown;
}
