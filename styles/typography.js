import {FONT_FAMILIES} from './fonts';

const {
  sans,
  sansMedium,
  sansSemiBold,
  sansBold,
  serif,
  serifItalic,
  serifMedium,
  serifSemiBold,
} = FONT_FAMILIES;

/** The text style of each `AppText` variant. */
export const TYPOGRAPHY = {
  brand: {fontFamily: serifSemiBold, fontSize: 42, lineHeight: 52},
  display: {
    fontFamily: serifSemiBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.3,
  },
  statement: {fontFamily: serifMedium, fontSize: 26, lineHeight: 36},
  headline: {fontFamily: serifSemiBold, fontSize: 22, lineHeight: 28},
  subheadline: {fontFamily: serifSemiBold, fontSize: 19, lineHeight: 26},
  scripture: {fontFamily: serif, fontSize: 19, lineHeight: 31},
  quote: {fontFamily: serifItalic, fontSize: 19, lineHeight: 30},
  reading: {fontFamily: serif, fontSize: 17, lineHeight: 28},
  writing: {fontFamily: serif, fontSize: 16, lineHeight: 24},
  title: {fontFamily: sansSemiBold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: sans, fontSize: 16, lineHeight: 22},
  bodyMedium: {fontFamily: sansMedium, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: sansSemiBold, fontSize: 16, lineHeight: 22},
  bodySmall: {fontFamily: sans, fontSize: 15, lineHeight: 21},
  label: {fontFamily: sansSemiBold, fontSize: 14, lineHeight: 19},
  note: {fontFamily: sansMedium, fontSize: 14, lineHeight: 19},
  noteStrong: {fontFamily: sansBold, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: sans, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: sansSemiBold, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: sansBold, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: sansBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};

const DEFAULT_MAX_FONT_SCALE = 2;
const UNLIMITED_FONT_SCALE = 0;

/** Large variants scale less than body text so that a word fits a line. Long-form text has no limit. */
export const MAX_FONT_SCALES = {
  brand: 1.2,
  display: 1.4,
  statement: 1.5,
  headline: 1.6,
  subheadline: 1.6,
  scripture: UNLIMITED_FONT_SCALE,
  reading: UNLIMITED_FONT_SCALE,
  writing: UNLIMITED_FONT_SCALE,
};

/** Returns the `maxFontSizeMultiplier` of `variant`. iOS offers text sizes above 350%. */
export function getMaxFontScale(variant) {
  return MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
}
