/** The address without its last part, the postcode and town. */
export const shortAddress = ({ addressText }) => addressText.replace(/(.)[,،，][^,،，]*$/, '$1');
