import {FONT_FAMILIES} from './fonts';
import {RADIUS, SPACING} from './metrics';
import {MAX_FONT_SCALES, TYPOGRAPHY} from './typography';

/** The font faces of an article. A web view cannot use the fonts that the app loaded. */
export const ARTICLE_FONT_FACES = {
  [FONT_FAMILIES.serif]: 'font-family: Literata',
  [FONT_FAMILIES.serifItalic]: 'font-family: Literata; font-style: italic',
  [FONT_FAMILIES.serifSemiBold]: 'font-family: Literata; font-weight: bold',
  [FONT_FAMILIES.sansBold]: 'font-family: Figtree; font-weight: bold',
};

/** Returns the style sheet of an article for the theme's `colors` and the system's `fontScale`. */
export function createArticleCss({colors, discipline, fontScale}) {
  const titleSize =
    TYPOGRAPHY.display.fontSize * Math.min(fontScale, MAX_FONT_SCALES.display);

  return `
    html {background: ${colors.background}; -webkit-text-size-adjust: 100%}
    body {
      max-width: 36em;
      margin: 0 auto;
      padding: ${SPACING.lg}px ${SPACING.xl}px ${SPACING.xxxl}px;
      color: ${colors.onSurface};
      font: ${TYPOGRAPHY.reading.fontSize * fontScale}px/1.65 Literata, Georgia, serif;
      overflow-wrap: break-word;
    }
    header {margin-bottom: 1.4em}
    header::after {content: ''; display: block; width: 48px; height: 3px; margin-top: 1.2em; border-radius: 2px; background: ${colors[discipline]}}
    header h1 {margin: ${SPACING.sm}px 0; font-size: max(${titleSize}px, 1.3em); line-height: 1.2; letter-spacing: -0.01em}
    header p {margin: 0; color: ${colors.onSurfaceVariant}; font-style: italic; line-height: 1.5}
    header small {color: ${colors[discipline]}; font: bold 0.7em Figtree, sans-serif; letter-spacing: 0.075em; text-transform: uppercase}
    h1, h2, h3, h4 {margin: 1.5em 0 0.4em; font-size: 1.1em; line-height: 1.3}
    h1, h2 {font-size: 1.25em}
    p, ul, ol, figure {margin: 0 0 1em}
    ul, ol {padding-left: 1.4em}
    li {margin-bottom: 0.5em}
    li::marker {color: ${colors[discipline]}; font-weight: bold}
    a[href] {color: ${colors.primary}}
    blockquote {margin: 1.2em 0; padding: ${SPACING.lg}px ${SPACING.xl}px; border-radius: ${RADIUS.card}px; background: ${colors.surface}; font-style: italic}
    blockquote > :last-child {margin-bottom: 0}
    blockquote a, cite {font-style: normal}
    cite, figcaption {color: ${colors.onSurfaceVariant}; font-size: 0.85em}
    img {max-width: 100%; border-radius: ${RADIUS.card}px}
    hr {margin: 2em 0; border: 0; border-top: 1px solid ${colors.outline}}`;
}
