import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const BRAND_CONTRAST = 3;
const TEXT_CONTRAST = 4.5;

export const DEFAULT_COLORS = { primaryColor: '#181818', accentColor: '#2563EB' };

export const contrast = (color, against) => colord(color).contrast(against);

function darkenTo(ratio, color, against) {
  let shade = colord(color);
  while (contrast(shade.toHex(), against) < ratio) shade = shade.darken(0.01);
  return shade.toHex().toUpperCase();
}

/** The nearest darker shade that reaches 3:1 on white, or null if the colour already does. */
export const darkerSuggestion = (color) =>
  contrast(color, WHITE) < BRAND_CONTRAST ? darkenTo(BRAND_CONTRAST, color, WHITE) : null;

/** White or black, whichever is readable on the colour. */
export const textOn = (color) => (contrast(WHITE, color) >= TEXT_CONTRAST ? WHITE : BLACK);

/** The colour as text or an outline, readable on white and on our lightest grey. */
const inkFrom = (color) => darkenTo(TEXT_CONTRAST, color, '#F3F4F6');

/** An owner may keep any colour, so every text colour is derived from it. */
export const brandPalette = ({ primaryColor, accentColor }) => ({
  primary: primaryColor,
  onPrimary: textOn(primaryColor),
  primaryInk: inkFrom(primaryColor),
  accent: accentColor,
  onAccent: textOn(accentColor),
  accentInk: inkFrom(accentColor),
});
