import {screen} from '@testing-library/react-native';

import {renderHabits} from '../../support/renderHabits';

test('a row counts the done days of the last week only', async () => {
  await renderHabits([{pattern: 'DDDDDxDDxD?'}], {path: 'habits'});

  expect(
    await screen.findByLabelText('Done on 4 of the last 7 days'),
  ).toBeOnTheScreen();
});
