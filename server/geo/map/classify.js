// What the map draws of OpenStreetMap, as [kind, first tile zoom, first tile zoom with its name].

const ROADS = {
  motorway: ['motorway', 4, 11],
  trunk: ['motorway', 5, 11],
  primary: ['primary', 7, 11],
  secondary: ['secondary', 9, 12],
  tertiary: ['tertiary', 10, 13],
  motorway_link: ['ramp', 11],
  trunk_link: ['ramp', 11],
  primary_link: ['street', 12],
  secondary_link: ['street', 12],
  tertiary_link: ['street', 12],
  unclassified: ['street', 11, 14],
  residential: ['street', 11, 14],
  living_street: ['street', 12, 14],
  road: ['street', 12, 14],
  pedestrian: ['lane', 14, 15],
  service: ['lane', 14, 15],
  track: ['path', 14, 15],
  footway: ['path', 15],
  path: ['path', 15],
  cycleway: ['path', 15],
  steps: ['path', 15],
};

const WATERWAYS = { river: ['river', 8, 12], canal: ['stream', 12], stream: ['stream', 14] };
const RAILWAYS = { rail: ['rail', 10], light_rail: ['rail', 12], narrow_gauge: ['rail', 12] };

const WATER = ['water', 4];
const WOOD = ['wood', 8];
const GRASS = ['grass', 13];
const PARK = ['park', 10, 14];
const BUILT_UP = ['town', 8];
const WORKS = ['works', 11];
const CAMPUS = ['campus', 13, 15];

const AREAS = {
  natural: { water: WATER, wood: WOOD, scrub: GRASS, grassland: GRASS, beach: ['sand', 11] },
  waterway: { riverbank: WATER, dock: WATER },
  leisure: {
    park: PARK,
    garden: PARK,
    golf_course: PARK,
    recreation_ground: PARK,
    playground: PARK,
    pitch: PARK,
  },
  amenity: { school: CAMPUS, college: CAMPUS, university: CAMPUS, hospital: CAMPUS },
  landuse: {
    reservoir: WATER,
    forest: WOOD,
    grass: GRASS,
    meadow: GRASS,
    allotments: GRASS,
    orchard: GRASS,
    vineyard: GRASS,
    cemetery: PARK,
    village_green: PARK,
    recreation_ground: PARK,
    residential: BUILT_UP,
    commercial: WORKS,
    retail: WORKS,
    industrial: WORKS,
  },
};

// Places have a last zoom too: a town's name is in the way once its streets have names.
const PLACES = {
  city: ['city', 4, 13],
  town: ['city', 8, 13],
  village: ['village', 10, 14],
  suburb: ['district', 11, 14],
  quarter: ['district', 12, 15],
  neighbourhood: ['district', 13, 15],
  hamlet: ['district', 12, 15],
};

const lookUp = (table, value) => (Object.hasOwn(table, value) ? table[value] : null);

function styleOf(entry, name = '') {
  if (!entry) return null;
  const [kind, minZoom, nameZoom = Infinity] = entry;
  return { kind, minZoom, nameZoom, name };
}

/** The style of a way that is drawn as a line, or null. */
export function lineStyle(tags) {
  if (tags.highway) {
    if (tags.area === 'yes' || tags.footway) return null;
    return styleOf(lookUp(ROADS, tags.highway), tags.name ?? tags.ref);
  }
  if (tags.tunnel && tags.tunnel !== 'no') return null;
  if (tags.railway) return tags.service ? null : styleOf(lookUp(RAILWAYS, tags.railway));
  return styleOf(lookUp(WATERWAYS, tags.waterway), tags.name);
}

/** The style of a closed way or multipolygon that is drawn as an area, or null. */
export function areaStyle(tags) {
  if (tags.building && tags.building !== 'no') return styleOf(['building', 15]);
  const entries = Object.entries(AREAS).map(([key, table]) => lookUp(table, tags[key]));
  return styleOf(entries.find(Boolean), tags.name);
}

/** The style of a name or house number that is written at a point, or null. */
export function pointStyle(tags) {
  const place = tags.name && lookUp(PLACES, tags.place);
  if (place) {
    const [kind, minZoom, maxZoom] = place;
    return { ...styleOf([kind, minZoom, minZoom], tags.name), maxZoom };
  }
  const number = tags['addr:housenumber'];
  return number ? styleOf(['number', 15, 15], number) : null;
}
