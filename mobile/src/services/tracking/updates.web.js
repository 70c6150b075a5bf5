// A browser gives positions only while the page is in front. This uses its own API, because
// expo-location's web watch drops errors and mixes up its watch ids with the browser's.
const FRESH = { enableHighAccuracy: true, maximumAge: 0, timeout: 10_000 };

let take;
let watchId = null;
let wakeLock;

export function onLocations(taker) {
  take = taker;
}

function clearWatch() {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

function watch(onPosition, onError) {
  clearWatch();
  watchId = navigator.geolocation.watchPosition(onPosition, onError, FRESH);
}

/** Starts the watch afresh. Its first position settles the promise, and the rest go to `take`. */
export function currentLocation() {
  // Chromium leaves `getCurrentPosition` unanswered beside a watch, until the device moves.
  return new Promise((resolve, reject) => {
    let isSettled = false;
    watch(
      (location) => {
        if (isSettled) take([location]);
        isSettled = true;
        resolve(location);
      },
      (error) => {
        isSettled = true;
        reject(error);
      },
    );
  });
}

function releaseScreen() {
  wakeLock?.then((lock) => lock?.release());
}

export async function startUpdates() {
  watch((location) => take([location]));
  // A screen that dims would pause the sharing. The browser may refuse, as on a low battery.
  releaseScreen();
  wakeLock = navigator.wakeLock?.request('screen').catch(() => null);
}

export async function stopUpdates() {
  clearWatch();
  releaseScreen();
}
