import { cellsOf } from '../grid.js';
import { KIND } from '../schema.js';
import { formsOf, spellOut, wordsOf } from '../words.js';
import { inserter } from './staging.js';

const MOST_NAMES = 12;

const withSpellings = (names) => [...new Set(names.flatMap((name) => [name, spellOut(name)]))];

function searchWords(names) {
  const forms = withSpellings(names).flatMap((name) => formsOf(wordsOf(name)));
  return [...new Set(forms.map(({ form }) => form))];
}

/** Dutch "1012AB" is also typed "1012 AB". */
const withSpace = (postcode) => postcode.replace(/^(\d{4})([A-Z]{2})$/i, '$1 $2');

/** Gives `addPlace(place)`, which stores a place and stages each of its names for search. */
export function createPlaceWriter(db) {
  const insertPlace = inserter(db, 'places');
  const insertEntry = inserter(db, 'staging.entries');

  return function addPlace({ aliases, wider, numbers = [], postcodes, ...place }) {
    const areaWords = searchWords([place.town, ...postcodes.map(withSpace)]);
    const widerWords = searchWords(wider).filter((word) => !areaWords.includes(word));
    const id = insertPlace({
      ...place,
      postcodes: JSON.stringify(postcodes),
      areaWords: areaWords.join(' '),
      widerWords: widerWords.join(' '),
    });
    const entry = {
      kind: place.kind,
      size: place.size,
      place: id,
      area: [...areaWords, ...widerWords].join(' '),
      numbers: [...new Set(numbers)].join(' '),
      cells: cellsOf(place).join(' '),
    };
    const name = place.kind === KIND.postcode ? withSpace(place.name) : place.name;
    const names = withSpellings([name, ...aliases]).map((each) => wordsOf(each).join(' '));
    for (const words of [...new Set(names)].filter(Boolean).slice(0, MOST_NAMES)) {
      const forms = formsOf(words.split(' ')).map(({ form }) => form);
      insertEntry({ ...entry, words, name: forms.join(' ') });
    }
    return id;
  };
}

/** Turns the staged names into the full-text index and its vocabulary. */
export function writeSearchIndex(db) {
  db.exec(`
    create table staging.ordered as select * from staging.entries
      order by kind, iif(kind = ${KIND.town}, 0, length(words)), size desc, place;
    insert into names select rowid, place, words from staging.ordered;
    insert into search (rowid, name, area, numbers, cells)
      select rowid, name, area, numbers, cells from staging.ordered;
    insert into search (search) values ('optimize');
    create virtual table temp.terms using fts5vocab(main, search, col);
    insert or ignore into vocabulary select term from temp.terms where col in ('name', 'area');
  `);
}
