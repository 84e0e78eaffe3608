import {toByteArray} from 'base64-js';
import {
  Document,
  Footer,
  ImageRun,
  Packer,
  PageNumber,
  Paragraph,
  TextRun,
} from 'docx';

import {getBlockText} from '../journal/richText';
import {translate} from '../localization/translate';
import {
  convertToTwips,
  createDocxNumbering,
  createDocxStyles,
} from './docxStyles';
import {PAGE} from './pageLayout';
import {splitByDirection, startsRightToLeft} from './textDirection';

const PIXELS_PER_POINT = 96 / 72;
const BLOCK_STYLES = {
  paragraph: 'Normal',
  heading: 'Heading3',
  quote: 'Quote',
  bulletItem: 'ListParagraph',
  numberedItem: 'ListParagraph',
};

// Word does not detect direction. `false` would override the paragraph's style.
function createTextRuns({text, isBold, isItalic}) {
  return splitByDirection(text).map(
    (span) =>
      new TextRun({
        text: span.text,
        bold: isBold || undefined,
        italics: isItalic || undefined,
        rightToLeft: span.isRightToLeft || undefined,
      }),
  );
}

function createParagraph({runs, ...options}) {
  return new Paragraph({
    ...options,
    bidirectional: startsRightToLeft(getBlockText({runs})),
    children: runs.flatMap(createTextRuns),
  });
}

/** Returns a paragraph for each `[style, text]` whose text is not empty. */
function createLines(lines) {
  return lines
    .filter(([, text]) => text)
    .map(([style, text]) => createParagraph({style, runs: [{text}]}));
}

/** Each list takes a new instance from `listCounter`, so that its numbering starts at 1. */
function createBody(blocks, listCounter) {
  return blocks.map(({type, runs}, index) => {
    if (type === 'numberedItem' && blocks[index - 1]?.type !== type) {
      listCounter.count += 1;
    }
    const numbering = {
      bulletItem: {reference: type, level: 0},
      numberedItem: {reference: type, level: 0, instance: listCounter.count},
    }[type];
    const isEmptyLine = type === 'paragraph' && runs.length === 0;
    return createParagraph({
      style: isEmptyLine ? 'Spacer' : BLOCK_STYLES[type],
      numbering,
      runs,
    });
  });
}

function createImageRun({base64, width, height}) {
  const description = translate('journalExport.book.photoDescription');
  return new ImageRun({
    type: 'jpg',
    data: toByteArray(base64),
    transformation: {
      width: width * PIXELS_PER_POINT,
      height: height * PIXELS_PER_POINT,
    },
    altText: {name: description, description},
  });
}

function createPhotoRow(photos) {
  return new Paragraph({
    style: 'Photos',
    // One space is narrower than PHOTO_GAP in a substituted font too.
    children: photos
      .flatMap((photo) => [new TextRun(' '), createImageRun(photo)])
      .slice(1),
  });
}

function createEntryParagraphs(entry, listCounter) {
  return [
    ...createLines([
      ['Date', entry.dateLine],
      ['Heading2', entry.title],
      ['Prompt', entry.prompt],
    ]),
    ...createBody(entry.blocks, listCounter),
    ...entry.photoRows.map(createPhotoRow),
    ...createLines(entry.notes.map((note) => ['Note', note])),
  ];
}

function createRuledHeading(style, text) {
  return [
    createParagraph({style, runs: [{text}]}),
    new Paragraph({style: 'Rule'}),
  ];
}

function createBookParagraphs(book) {
  const listCounter = {count: 0};
  if (book.isSingleEntry) {
    return createEntryParagraphs(book.chapters[0].entries[0], listCounter);
  }
  return [
    ...createRuledHeading('Title', book.title),
    ...createLines([
      ['Author', book.author],
      ['Period', book.subtitle],
      ['Period', book.period],
      ['Imprint', book.imprint],
    ]),
    ...book.chapters.flatMap(({title, entries}) => [
      ...createRuledHeading('Heading1', title),
      ...entries.flatMap((entry) => createEntryParagraphs(entry, listCounter)),
    ]),
  ];
}

/** Resolves with the base64 of `book` as a Word document. */
export function renderBookDocx({book, colors}) {
  const pageNumber = new Paragraph({
    style: 'Footer',
    children: [new TextRun({children: [PageNumber.CURRENT]})],
  });
  const {width, height, margin} = PAGE;
  return Packer.toBase64String(
    new Document({
      title: book.title,
      creator: book.author,
      lastModifiedBy: book.author,
      styles: createDocxStyles(colors),
      numbering: createDocxNumbering(colors),
      sections: [
        {
          properties: {
            titlePage: true,
            page: {
              size: convertToTwips({width, height}),
              margin: convertToTwips({
                top: margin,
                right: margin,
                bottom: margin,
                left: margin,
                footer: margin / 3,
              }),
            },
          },
          footers: {default: new Footer({children: [pageNumber]})},
          children: createBookParagraphs(book),
        },
      ],
    }),
  );
}
