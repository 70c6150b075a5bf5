// Draws the app's icon and splash mark from mobile/src/assets/mark.svg. Run it after changing that file.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SIZE = 1024;

const asset = (name) => fileURLToPath(new URL(`../mobile/src/assets/${name}`, import.meta.url));

async function draw(name, { markSize, background, channels }) {
  const mark = await sharp(asset('mark.svg'), { density: 800 }).resize(markSize).toBuffer();
  await sharp({ create: { width: SIZE, height: SIZE, channels, background } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(asset(name));
}

await draw('icon.png', { markSize: 720, background: '#181818', channels: 3 });
// Android crops an adaptive icon to the middle two thirds.
await draw('mark.png', { markSize: 520, background: 'transparent', channels: 4 });
