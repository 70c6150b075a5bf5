const prevent = (event) => event.preventDefault();

/** Keeps the browser from taking a touch for scrolling, until the function it returns is called. */
export function lockScroll() {
  document.addEventListener('touchmove', prevent, { passive: false });
  return () => document.removeEventListener('touchmove', prevent);
}
