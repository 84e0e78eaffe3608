import {strFromU8, unzipSync} from 'fflate';
import {DomUtils, parseDocument} from 'htmlparser2';

/** Returns the body's XML, the text of its paragraphs, and the images of the DOCX `bytes`. */
export function readDocx(bytes) {
  const parts = unzipSync(bytes);
  const xml = strFromU8(parts['word/document.xml']);
  const document = parseDocument(xml, {xmlMode: true});
  const findElements = (tag) => DomUtils.getElementsByTagName(tag, document);
  return {
    xml,
    findElements,
    lines: findElements('w:p').map(DomUtils.textContent).filter(Boolean),
    images: Object.keys(parts)
      .filter((path) => path.endsWith('.jpg'))
      .map((path) => parts[path]),
    aspectRatios: findElements('wp:extent').map(
      ({attribs}) => attribs.cx / attribs.cy,
    ),
  };
}
