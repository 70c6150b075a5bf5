/**
 * Runs in the page in place of Google's script. It has the calls that the tracking page makes, with
 * the shapes of Google's reference, and notes them in `window.googleCalls`.
 */
export function googleMapsStandIn() {
  const calls = (window.googleCalls = { maps: [], markers: [], bounds: [] });

  class Map {
    constructor(element, options) {
      this.element = element;
      calls.maps.push(options);
    }

    fitBounds(bounds) {
      calls.bounds.push(bounds);
    }
  }

  class AdvancedMarkerElement {
    constructor({ map, position, content }) {
      this.position = position;
      map.element.append(content);
      calls.markers.push(this);
    }
  }

  const libraries = { maps: { Map }, marker: { AdvancedMarkerElement } };
  window.google.maps.importLibrary = async (name) => libraries[name];
  const callback = new URL(document.currentScript.src).searchParams.get('callback');
  callback.split('.').reduce((owner, name) => owner[name], window)();
}
