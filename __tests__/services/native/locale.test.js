import {getCountry, getLocales} from 'react-native-localize';

import {locale} from '../../../services/native/locale';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getLocales: jest.fn(),
}));

test('getLanguageTag returns the most preferred language', () => {
  getLocales.mockReturnValue([{languageTag: 'pt-BR'}, {languageTag: 'en-US'}]);

  expect(locale.getLanguageTag()).toBe('pt-BR');
});

test.each([
  {country: 'US', expected: 0},
  {country: 'DE', expected: 1},
  {country: 'EG', expected: 6},
])('getFirstWeekday returns $expected in $country', ({country, expected}) => {
  getCountry.mockReturnValue(country);

  expect(locale.getFirstWeekday()).toBe(expected);
});
