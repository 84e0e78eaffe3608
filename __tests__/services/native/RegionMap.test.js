import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';

import {createRegionMap} from '../../../services/native/createRegionMap';

const REGION = {
  latitude: 39,
  longitude: -94,
  latitudeDelta: 2,
  longitudeDelta: 4,
};

const mockMapbox = {
  Camera: (props) => <View testID="camera" {...props} />,
  MapView: (props) => <View testID="map" {...props} />,
  MarkerView: (props) => <View testID="marker" {...props} />,
  StyleURL: {},
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
};

jest.mock('@rnmapbox/maps', () => mockMapbox);

function renderMap(props) {
  const RegionMap = createRegionMap('pk.test');
  render(<RegionMap initialRegion={REGION} markers={[]} {...props} />);
  return screen.findByTestId('map');
}

test('there is no map without an access token', () => {
  expect(createRegionMap('')).toBeNull();
});

test('the map view mounts only after telemetry is disabled', async () => {
  const map = renderMap();
  expect(screen.queryByTestId('map')).toBeNull();

  await map;

  expect(mockMapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('positions reach Mapbox as [longitude, latitude]', async () => {
  await renderMap({markers: [{key: 'pin', ...REGION, element: <View />}]});

  expect(screen.getByTestId('marker')).toHaveProp('coordinate', [-94, 39]);
  expect(screen.getByTestId('camera')).toHaveProp('defaultSettings', {
    bounds: {ne: [-92, 40], sw: [-96, 38]},
  });
});

test.each([183, -177])(
  'bounds from longitude 179 to %i become a region across the antimeridian',
  async (east) => {
    const onRegionChange = jest.fn();

    fireEvent(await renderMap({onRegionChange}), 'mapIdle', {
      properties: {bounds: {ne: [east, 40], sw: [179, 38]}},
    });

    expect(onRegionChange).toHaveBeenCalledWith({...REGION, longitude: -179});
  },
);
