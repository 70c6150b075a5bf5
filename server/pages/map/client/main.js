// The map alone, for the owner app to embed in a web view or a frame. The app posts what to show.
import { createTripMap } from './trip-map.js';

function tellApp(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, location.origin);
}

const root = document.querySelector('.map');
let map;

window.addEventListener('message', ({ source, data }) => {
  if (source !== window.parent || data?.type !== 'show') return;
  const onPick = data.canPick ? (place) => tellApp({ type: 'pick', place }) : undefined;
  root.classList.toggle('can-pick', data.canPick);
  map ??= createTripMap(root, { onPick });
  map.show(data);
});

tellApp({ type: 'ready' });
