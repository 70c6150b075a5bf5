import { KIND } from '../schema.js';
import { keyOf } from '../words.js';
import { byFrequency, clusters, middlemost } from './clusters.js';
import { splitList } from './staging.js';

const AREA_GAP_DEGREES = 0.08;

/** Writes each town and postcode once, from all the times that the map mentions it. */
export function writeAreas(db, { addPlace, locate }) {
  const sightingsOf = db.prepare(
    `select * from staging.areas where kind = ? and key <> '' order by key, lat`,
  );

  for (const kind of [KIND.town, KIND.postcode]) {
    for (const sightings of clusters(sightingsOf.iterate(kind), AREA_GAP_DEGREES)) {
      const commonest = (column) => byFrequency(sightings.map((sighting) => sighting[column]));
      const anchors = sightings.filter(({ isAnchor }) => isAnchor);
      const middle = middlemost(anchors.length > 0 ? anchors : sightings);
      const around = locate(middle);
      const { key } = sightings[0];
      // A place that no street calls its town is a district, and is shown with its town.
      const isDistrict = sightings.every(({ isMapped }) => isMapped);
      const parent = isDistrict && keyOf(around.town) !== key ? around.town : '';
      addPlace({
        ...middle,
        kind,
        key,
        name: commonest('name')[0],
        town: commonest('town')[0] ?? parent,
        aliases: commonest('aliases').flatMap(splitList),
        postcode: commonest('postcode')[0],
        postcodes: [],
        wider: around.names,
        size: sightings.reduce((sum, { size }) => sum + size, 0),
      });
    }
  }

  // A town shows a postcode only where that tells it from another of its name.
  db.exec(`update places set postcode = null where kind = ${KIND.town} and key in (
    select key from places where kind = ${KIND.town} group by key having count(*) = 1)`);
}
