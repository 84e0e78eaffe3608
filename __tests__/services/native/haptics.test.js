import {trigger} from 'react-native-haptic-feedback';

import {haptics} from '../../../services/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test('triggerLightImpact triggers impactLight', () => {
  haptics.triggerLightImpact();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});
