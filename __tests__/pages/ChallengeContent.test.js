import {screen} from '@testing-library/react-native';

import {ChallengeContent} from '../../pages/challenges/detail/ChallengeContent';
import {renderComponent} from '../components/renderComponent';
import {CHALLENGE} from '../support/content';

test('a reference in a caution is a link', async () => {
  const caution = 'Rest when you are ill (Mark 6:31).';
  renderComponent(
    <ChallengeContent challenge={{...CHALLENGE, caution, tasks: []}} />,
  );

  expect(
    await screen.findByRole('link', {name: 'Mark 6:31'}),
  ).toBeOnTheScreen();
});
