// What people's addresses have in common, by language. Every word is in folded form.

const groups = (text) => text.split(/[,\n]/).map((group) => group.trim().split(' '));

/** Kinds of street and compass points: each full word, then its short forms. */
const STREET_TYPES = groups(`street st str, road rd, avenue ave av, lane ln, drive dr drv, way wy
  court ct crt, place pl, close cl, crescent cres cr, terrace ter terr tce, gardens gdns, row
  boulevard blvd bd bvd boul, circle cir, square sq, grove gr gro, highway hwy, parkway pkwy
  trail trl, parade pde, mews, alley aly, route rte rt, turnpike tpke, expressway expy
  north n, south s, east e, west w, northeast ne, northwest nw, southeast se, southwest sw
  strasse str, gasse, weg, platz pl, straat str, laan ln, plein pln, gatan, vagen, gate, vej
  rue r, chemin ch che chem, allee all, impasse imp, quai, cours crs, faubourg fbg
  rua r, avenida av avda avd ave, travessa tv trav, praca pc pca pr, largo lg lgo, estrada estr est
  alameda al, rodovia rod, calcada cc, calle c cl cll, carrera cra kr cr, carrer c, paseo po pso
  plaza pl pza plz, camino cno, carretera ctra, via v, viale vle, piazza pza pzza p, corso cso
  ulica ul, aleja aleje al, plac pl, osiedle os, strada str, bulevardul bd bdul, calea, soseaua sos
  sokak sokagi sok sk, caddesi cadde cad cd, bulvari bulvar blv bulv, mahallesi mahalle mah mh
  jalan jl jln, gang gg, улица ул, проспект пр просп пркт прт, переулок пер, бульвар бул бр б
  проезд пр прд, шоссе ш, площадь пл, набережная наб, тупик туп, микрораион мкр мкрн
  ulitsa ul, prospekt pr, pereulok per, proezd pr, shosse sh, vulitsya vul
  вулиця вул, провулок пров, площа пл, شارع ش, طريق, मार्ग, रोड`);

const SHORT_FORMS = groups(`saint st, sainte ste, sankt st, san s, santa sta s, santo sto s, sao s
  mount mt, fort ft, park pk, hill hl, heights hts, green grn, great gt, upper upr, lower lwr
  doctor doktor doutor docteur dr, professor profesor professeur prof, general gen gral gal
  dom d, dona d, padre pe, engenheiro eng, senhora sra, nossa n, presidente pres, marechal mal
  burgemeester burg, burgermeister bgm, swietego sw, академика ак акад, большая большои б бол
  малая малыи м мал, first 1, second 2, third 3, fourth 4, fifth 5, sixth 6, seventh 7, eighth 8
  ninth 9, tenth 10, eleventh 11, twelfth 12`);

/** Words that an address may have or lack: articles, and labels such as "no." */
const FILLERS = new Set(
  `the of and at de del della dei di da do das dos du des d la le les l el los las y e a o
  van der den het no nr n num numero number casa г город д дом вл м буд будинок رقم 号 號 番 地 번 지`.split(
    /\s+/,
  ),
);

/** Endings that Germanic languages join to the name, as in "Landstrasse". */
const JOINED_TYPES =
  /^(.{2,}?)(strasse|gasse|weg|platz|allee|straat|laan|plein|gracht|gatan|vagen|gata|veien|vej|gade|katu)$/;
const JOINED_SHORT_FORMS = [
  [/(?<=..)str$/, ['strasse', 'straat']],
  [/(?<=...)pl$/, ['platz', 'plein']],
  [/(?<=...)ln$/, ['laan']],
  [/(?<=....)g$/, ['gasse', 'gatan']],
  [/(?<=....)v$/, ['vagen', 'vej']],
];

const TYPE_WORDS = new Set(STREET_TYPES.flat());

const SYNONYMS = new Map();
for (const [full, ...shorts] of [...STREET_TYPES, ...SHORT_FORMS]) {
  const add = (word, others) => SYNONYMS.set(word, [...(SYNONYMS.get(word) ?? []), ...others]);
  for (const word of [full, ...shorts]) add(word, [full, ...shorts]);
}

export const isStreetType = (word) => TYPE_WORDS.has(word);
/** Whether a token shows that a street address is being typed: a number, or a word like "Road". */
export const isStreetSign = ({ word }) => /\d/.test(word) || isStreetType(word);
export const isFiller = (word) => FILLERS.has(word);

/** Other words that may stand for this one: "rd" and "road", "landstr" and "landstrasse". */
export function synonymsOf(word) {
  const written = JOINED_SHORT_FORMS.flatMap(([ending, fulls]) =>
    ending.test(word) ? fulls.map((full) => word.replace(ending, full)) : [],
  );
  return [...new Set(SYNONYMS.get(word) ?? written)].filter((other) => other !== word);
}

/** "landstrasse" and "landstr" as ["land", "strasse"]; any other word by itself. */
export const splitCompound = (word) =>
  JOINED_TYPES.exec(word.replace(/(?<=..)str$/, 'strasse'))?.slice(1) ?? [word];
