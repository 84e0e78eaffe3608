import {PAGE, PHOTO_GAP, TEXT_WIDTH} from './pageLayout';

/** WebKit scales a printed page differently from Chromium, so widths are relative. */
export function formatRelativeWidth(width) {
  return `${Math.floor((width / TEXT_WIDTH) * 10_000) / 100}%`;
}

function renderFontFace(base64, descriptors) {
  return `@font-face {
    font-family: Literata; font-display: swap; ${descriptors};
    src: url(data:font/ttf;base64,${base64});
  }`;
}

/** `fonts` holds the base64 of each face, and `colors` the theme tokens. */
export function renderBookCss({fonts, colors}) {
  return `
  ${renderFontFace(fonts.regular, 'font-weight: 400')}
  ${renderFontFace(fonts.italic, 'font-style: italic')}
  ${renderFontFace(fonts.semiBold, 'font-weight: 600')}
  @page {
    size: ${PAGE.width}pt ${PAGE.height}pt;
    margin: ${PAGE.margin}pt;
    @top-center { content: ''; }
    @bottom-center { content: counter(page); font: 8pt Literata, serif; color: ${colors.onSurfaceVariant}; }
  }
  @page :first { @bottom-center { content: ''; } }

  * { margin: 0; padding: 0; }
  body {
    font: 10pt/15pt Literata, serif; color: ${colors.onSurface};
    overflow-wrap: break-word; text-rendering: geometricPrecision; -webkit-text-size-adjust: none;
  }
  h1, h2, h3, p, li { white-space: pre-wrap; unicode-bidi: plaintext; orphans: 2; widows: 2; }

  .titlePage { padding-top: 120pt; text-align: center; }
  .titlePage h1 { font-size: 34pt; line-height: 42pt; font-weight: 400; color: ${colors.primary}; }
  .author { font-size: 14pt; line-height: 20pt; font-style: italic; }
  .period { margin-top: 8pt; font-size: 9pt; color: ${colors.onSurfaceVariant}; }
  .imprint { margin-top: 150pt; }
  .imprint, .dateLine {
    font-size: 7.5pt; font-weight: 600; letter-spacing: 0.08em;
    text-transform: uppercase; color: ${colors.primary};
  }

  .chapter { break-before: page; }
  .chapter > h2 { padding-top: 24pt; font-size: 20pt; line-height: 26pt; font-weight: 400; text-align: center; }
  .titlePage h1::after, .chapter > h2::after {
    content: ''; display: block; width: 30pt; margin: 14pt auto 18pt;
    border-top: 0.75pt solid ${colors.accent};
  }

  article + article { margin-top: 26pt; }
  header { margin-bottom: 6pt; break-inside: avoid; break-after: avoid; }
  h3 { font-size: 14pt; line-height: 19pt; font-weight: 600; }
  .prompt { margin-top: 3pt; font-style: italic; color: ${colors.accent}; }

  .text { line-height: 6pt; }
  .text > :not(br) { margin-bottom: 5pt; line-height: 15pt; }
  .text > h2 { margin: 10pt 0 2pt; font-size: 11pt; font-weight: 600; break-after: avoid; }
  ul, ol { padding: 0 20pt; }
  li:nth-child(2), li + li:last-child { break-before: avoid; }
  li::marker { color: ${colors.primary}; }
  .text > blockquote { margin: 9pt 14pt 9pt 6pt; padding-left: 13pt; border-left: 0.75pt solid ${colors.primary}; }

  figure { margin: ${PHOTO_GAP}pt 0; line-height: 0; text-align: center; white-space: nowrap; break-inside: avoid; }
  .text + figure { margin-top: 10pt; }
  img + img { margin-left: ${formatRelativeWidth(PHOTO_GAP)}; }
  .note { font-size: 8.5pt; font-style: italic; color: ${colors.onSurfaceVariant}; break-before: avoid; }
  `;
}
