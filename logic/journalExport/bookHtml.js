import {escapeAttribute, escapeHtml} from '../html/escape';
import {serializeBlocks} from '../journal/richText';
import {translate} from '../localization/translate';
import {formatRelativeWidth, renderBookCss} from './bookCss';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

function renderParagraph(className, text) {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
}

function renderHeading(tag, text) {
  return text ? `<${tag}>${escapeHtml(text)}</${tag}>` : '';
}

function renderPhoto({base64, width}) {
  const description = translate('journalExport.book.photoDescription');
  return `<img alt="${escapeAttribute(description)}" style="width: ${formatRelativeWidth(width)}" src="data:image/jpeg;base64,${base64}">`;
}

function renderPhotoRow(photos) {
  return `<figure>${photos.map(renderPhoto).join('')}</figure>`;
}

function renderEntry({dateLine, title, prompt, blocks, photoRows, notes}) {
  return `<article>
    <header>
      ${renderParagraph('dateLine', dateLine)}
      ${renderHeading('h3', title)}
      ${renderParagraph('prompt', prompt)}
    </header>
    <div class="text">${serializeBlocks(blocks)}</div>
    ${photoRows.map(renderPhotoRow).join('')}
    ${notes.map((note) => renderParagraph('note', note)).join('')}
  </article>`;
}

function renderChapter({title, entries}) {
  return `<section class="chapter">
    ${renderHeading('h2', title)}
    ${entries.map(renderEntry).join('')}
  </section>`;
}

function renderTitlePage({title, subtitle, author, period, imprint}) {
  return `<section class="titlePage">
    ${renderHeading('h1', title)}
    ${renderParagraph('author', author)}
    ${renderParagraph('period', subtitle)}
    ${renderParagraph('period', period)}
    ${renderParagraph('imprint', imprint)}
  </section>`;
}

/** Returns a self-contained HTML document for printing `book`. */
export function renderBookHtml({book, fonts, colors}) {
  const body = book.isSingleEntry
    ? renderEntry(book.chapters[0].entries[0])
    : renderTitlePage(book) + book.chapters.map(renderChapter).join('');
  return `<!DOCTYPE html>
  <html>
    <head>
      <meta charset="utf-8">
      <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
      <style>${renderBookCss({fonts, colors})}</style>
      <title>${escapeHtml(book.baseName)}</title>
    </head>
    <body>${body}</body>
  </html>`;
}
