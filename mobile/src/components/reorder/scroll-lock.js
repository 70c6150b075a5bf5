/** On a phone, an active gesture already keeps the touch from the scroll view. */
export const lockScroll = () => () => {};
