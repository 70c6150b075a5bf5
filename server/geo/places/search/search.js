import { metresBetween } from '#core/distance.js';
import { COST, distanceCost, smallnessCost } from './costs.js';
import { openFits } from './fits.js';
import { parseQuery } from './query.js';
import { openTypedAreas } from './typed-area.js';

const MOST_CHOICES = 8;
const MOST_NAMESAKES = 2;
const COST_SPREAD = 2.4;
const SAME_AREA_METRES = 6000;
// A typed town says more than the business's own area does.
const NEARNESS_WITH_TOWN = 0.2;

const byCost = (a, b) => a.cost - b.cost;

const isSure = ({ match }) =>
  !match.isGuess && (match.namesArea || match.before.length + match.after.length === 0);

function placeCost(place, near, weight) {
  return smallnessCost(place.size) + (near ? weight * distanceCost(metresBetween(near, place)) : 0);
}

function fitCost({ place, match }, near, area) {
  if (match.namesArea) return placeCost(place, near, NEARNESS_WITH_TOWN);
  if (!area) return placeCost(place, near, 1);
  const metres = Math.min(...area.places.map((each) => metresBetween(each, place)));
  const isElsewhere = metres > SAME_AREA_METRES;
  return (
    placeCost(place, near, NEARNESS_WITH_TOWN) +
    distanceCost(metres) +
    (isElsewhere ? COST.elsewhere : 0)
  );
}

/** The address as typed, placed at the town or postcode that it names. */
const choicesInArea = ({ places, typed }, { flat }, near) =>
  places
    .map((place) => ({
      place,
      typed,
      before: flat,
      cost: COST.unknownStreet + placeCost(place, near, NEARNESS_WITH_TOWN),
    }))
    .sort(byCost)
    .slice(0, MOST_NAMESAKES);

/**
 * The address as typed, where the best choice would replace a town that the map lacks with its own.
 * With a postcode too, the typed town is no slip, so it comes first.
 */
function choicesElsewhere(best, fits, { text, flat }) {
  const match = fits.find(({ place }) => place === best.place)?.match;
  if (!match || match.namesArea || match.after.length === 0 || best.after) return [];
  const has = (pattern) => match.after.some(({ word }) => pattern.test(word));
  if (!has(/^\p{L}{3}/u)) return [];
  const cost = best.cost + (has(/\d/) ? -COST.otherTown : COST.otherTown);
  return [{ place: best.place, typed: text, before: flat, cost }];
}

/** Gives `search(typed, near)`, which lists choices, best first. */
export function createSearch(db, houses) {
  const findFits = openFits(db, houses);
  const findTypedArea = openTypedAreas(db);

  return function search(typed, near) {
    const query = parseQuery(typed);
    let found;
    const typedArea = () => (found ??= [findTypedArea(query)])[0];
    const fits = findFits(query, { near, typedArea });
    const area = fits.some(isSure) ? null : typedArea();

    const choices = fits
      .flatMap((fit) => {
        const extra = fitCost(fit, near, area);
        return fit.choices.map((choice) => ({ ...choice, cost: choice.cost + extra }));
      })
      .sort(byCost);
    const [best] = choices;
    // Digits that the best choice reads as its postcode are no house number elsewhere.
    const isMisread = ({ number }) => !best.number && number && number === best.postcode;
    const close = choices.filter(
      (each) => each.cost <= best.cost + COST_SPREAD && !isMisread(each),
    );
    const asTyped = area ? choicesInArea(area, query, near) : choicesElsewhere(best, fits, query);
    return [...close.slice(0, MOST_CHOICES - asTyped.length), ...asTyped].sort(byCost);
  };
}
