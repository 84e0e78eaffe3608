import {trigger} from 'react-native-haptic-feedback';

export const haptics = {
  triggerLightImpact: () => trigger('impactLight'),
};
