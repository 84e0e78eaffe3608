import {translate} from '../localization/translate';
import {createBlock} from './richText';

/** `answerType` is the type of the empty block below each heading. */
export const TEMPLATES = [
  {id: 'soap', icon: 'book-open-page-variant-outline', answerType: 'paragraph'},
  {id: 'examen', icon: 'weather-night', answerType: 'paragraph'},
  {id: 'gratitude', icon: 'heart-outline', answerType: 'bulletItem'},
  {id: 'sermon', icon: 'church-outline', answerType: 'paragraph'},
  {id: 'lectio', icon: 'candle', answerType: 'paragraph'},
  {id: 'lament', icon: 'weather-pouring', answerType: 'paragraph'},
];

export function createTemplateBlocks({id, answerType}) {
  return translate(`journal.templates.${id}.headings`).flatMap((heading) => [
    createBlock('heading', heading),
    createBlock(answerType),
    createBlock('paragraph'),
  ]);
}
