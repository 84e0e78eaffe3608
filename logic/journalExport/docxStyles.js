/** A run's `size` is in half-points, and a border's in eighths of a point. */
import {PHOTO_GAP, TEXT_WIDTH} from './pageLayout';

const TWIPS_PER_POINT = 20;

// Word, Pages and Google Docs all have Georgia; not all of them load an embedded font.
const FONT = 'Georgia';
const RULE_WIDTH = 30;

/** Converts each value of `lengths` from points to twips. */
export function convertToTwips(lengths) {
  return Object.fromEntries(
    Object.entries(lengths).map(([name, points]) => [
      name,
      points * TWIPS_PER_POINT,
    ]),
  );
}

function createSpacing(before, after) {
  return {spacing: convertToTwips({before, after})};
}

function createBuiltInStyles(colors) {
  return {
    document: {
      run: {font: FONT, size: 20, color: colors.onSurface},
      // `line` is in 240ths of single spacing.
      paragraph: {
        spacing: {...convertToTwips({after: 5}), line: 312, lineRule: 'auto'},
      },
    },
    title: {
      run: {size: 68, color: colors.primary},
      paragraph: {...createSpacing(120, 0), alignment: 'center'},
    },
    heading1: {
      run: {size: 40},
      paragraph: {
        ...createSpacing(24, 0),
        alignment: 'center',
        keepNext: true,
        pageBreakBefore: true,
        outlineLevel: 0,
      },
    },
    heading2: {
      run: {size: 28, bold: true},
      paragraph: {...createSpacing(0, 3), keepNext: true, outlineLevel: 1},
    },
    heading3: {
      run: {size: 22, bold: true},
      paragraph: {...createSpacing(10, 2), keepNext: true, outlineLevel: 2},
    },
    listParagraph: {paragraph: {contextualSpacing: true}},
  };
}

function createCustomStyles(colors) {
  const capitals = {
    size: 15,
    bold: true,
    allCaps: true,
    characterSpacing: 12,
    color: colors.primary,
  };
  const ruleIndent = (TEXT_WIDTH - RULE_WIDTH) / 2;
  return {
    Author: {
      run: {size: 28, italics: true},
      paragraph: {alignment: 'center'},
    },
    Period: {
      run: {size: 18, color: colors.onSurfaceVariant},
      paragraph: {alignment: 'center'},
    },
    Imprint: {
      run: capitals,
      paragraph: {...createSpacing(150, 0), alignment: 'center'},
    },
    Rule: {
      run: {size: 12},
      paragraph: {
        ...createSpacing(0, 16),
        keepNext: true,
        indent: convertToTwips({left: ruleIndent, right: ruleIndent}),
        border: {bottom: {style: 'single', size: 6, color: colors.accent}},
      },
    },
    Date: {run: capitals, paragraph: {...createSpacing(26, 3), keepNext: true}},
    Prompt: {
      run: {italics: true, color: colors.accent},
      paragraph: {keepNext: true},
    },
    Quote: {
      paragraph: {
        ...createSpacing(9, 9),
        contextualSpacing: true,
        indent: convertToTwips({left: 20, right: 14}),
        border: {
          left: {style: 'single', size: 6, space: 13, color: colors.primary},
        },
      },
    },
    Spacer: {run: {size: 8}, paragraph: createSpacing(0, 0)},
    Photos: {
      paragraph: {
        spacing: {
          ...convertToTwips({before: PHOTO_GAP, after: PHOTO_GAP}),
          line: 240,
          // Without it, LibreOffice crops a photo to one line.
          lineRule: 'auto',
        },
        alignment: 'center',
      },
    },
    Note: {
      run: {size: 17, italics: true, color: colors.onSurfaceVariant},
      paragraph: createSpacing(0, 2),
    },
    Footer: {
      run: {size: 16, color: colors.onSurfaceVariant},
      paragraph: {alignment: 'center'},
    },
  };
}

/** Returns the `styles` option of a `Document`. `colors` holds the theme tokens. */
export function createDocxStyles(colors) {
  return {
    default: createBuiltInStyles(colors),
    paragraphStyles: [
      {
        id: 'Normal',
        name: 'Normal',
        quickFormat: true,
        paragraph: {widowControl: true},
      },
      ...Object.entries(createCustomStyles(colors)).map(([id, style]) => ({
        id,
        name: id,
        basedOn: 'Normal',
        ...style,
      })),
    ],
  };
}

/** Returns the `numbering` option of a `Document`. Each reference is a block type. */
export function createDocxNumbering(colors) {
  const style = {
    run: {color: colors.primary},
    paragraph: {indent: convertToTwips({left: 22, hanging: 16})},
  };
  return {
    config: [
      {
        reference: 'bulletItem',
        levels: [{level: 0, format: 'bullet', text: '•', style}],
      },
      {
        reference: 'numberedItem',
        levels: [{level: 0, format: 'decimal', text: '%1.', style}],
      },
    ],
  };
}
