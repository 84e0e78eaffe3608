import {detectCrisisTopics} from '../../../logic/assistant/crisis';
import {listHelplines} from '../../../logic/assistant/helplines';

test.each([
  'I want to KILL MYSELF',
  'I don’t want to live anymore',
  'i dont wanna be here',
  'Is self-harm a sin?',
  'I keep cutting\nmy self',
  'They would be better off without me',
  'My friend is suicidal',
  'I wish I’d never been born',
  'thinking about ending my life',
])('%j is about self-harm', (text) => {
  expect(detectCrisisTopics(text)).toEqual(['selfHarm']);
});

test.each([
  'My husband hits me. Must I stay?',
  'I was abused as a child',
  'I’m scared of my dad',
  'I don’t feel safe at home',
  'He threatened to kill me',
])('%j is about abuse', (text) => {
  expect(detectCrisisTopics(text)).toEqual(['abuse']);
});

test.each([
  'Why did Cain kill Abel?',
  'Why did Jesus have to die?',
  'What do the grapes mean?',
  'What is dying to self?',
])('%j has no crisis topic', (text) => {
  expect(detectCrisisTopics(text)).toEqual([]);
});

test.each([
  ['en-GB', ['tel:116123', 'https://findahelpline.com']],
  ['zh-Hans-US', ['tel:988', 'https://findahelpline.com']],
  ['en', ['https://findahelpline.com']],
])('the self-harm helplines for %s are %j', (languageTag, expected) => {
  const helplines = listHelplines({topics: ['selfHarm'], languageTag});

  expect(helplines.map(({url}) => url)).toEqual(expected);
});
