export async function logoPart(uri) {
  const picture = await (await fetch(uri)).blob();
  return new File([picture], 'logo.png', { type: 'image/png' });
}
