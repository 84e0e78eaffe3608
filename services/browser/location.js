import {readLocationCell} from '../locationCell';

export const location = {
  openSettings: null,
  readCell: (precision) => readLocationCell(navigator.geolocation, precision),
};
