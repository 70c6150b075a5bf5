/** What each liberty with the typed text costs a suggestion. The cheapest is listed first. */
export const COST = {
  // A typed word
  synonym: 0.1,
  unfinished: 0.3,
  cutShort: 1.2,
  typo: 2,
  unfinishedTypo: 2.6,
  inArea: 0.1,
  inWiderArea: 0.5,
  extraFiller: 0.3,
  wrongType: 1.8,
  leftOver: 1.2,
  eachLeftOver: 0.3,

  // A word of the name that was not typed
  untypedFiller: 0.05,
  untypedType: 0.3,
  untypedEnd: 0.5,
  skippedWord: 1.6,
  outOfOrder: 0.2,
  otherSpelling: 0.05,

  // The house number
  withinRange: 0.4,
  numberApart: 1,
  missingNumber: 1.5,
  otherSuffix: 1.6,
  otherPostcode: 0.05,

  // The place
  otherTown: 0.5,
  elsewhere: 4,
  unknownStreet: 4,
};

const DOUBLING_METRES = 5000;
const MOST_FOR_DISTANCE = 2.5;

/** Grows slowly, so that a nearby street lacking the number beats one 50 km off that has it. */
export const distanceCost = (metres) =>
  Math.min(MOST_FOR_DISTANCE, 0.5 * Math.log2(1 + metres / DOUBLING_METRES)) + metres / 1e8;

/** Breaks ties in favour of the place with more addresses. */
export const smallnessCost = (size) => 0.04 / (1 + Math.log10(1 + size));
