/** A picture on the phone, as FormData takes it. */
export const logoPart = async (uri) => ({ uri, name: 'logo.png', type: 'image/png' });
