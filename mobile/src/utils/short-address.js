/** A suggested address without its last part, the town. A typed one may end in anything. */
export const shortAddress = ({ addressText, placeId }) =>
  placeId ? addressText.replace(/,[^,]*$/, '') : addressText;
