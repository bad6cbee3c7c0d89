import {fireEvent, render, screen} from '@testing-library/react-native';
import MapView from 'react-native-maps';

import {ColorSchemeProvider} from '../../../src/context/ThemeContext';
import {StreetMap} from '../../../src/services/native/StreetMap';
import {CURRENT_POSITION, ROUTE_POINTS} from '../../fakes/fakeGeoServices';

jest.mock('react-native-maps', () => {
  const {Component} = require('react');
  const {View} = require('react-native');
  class MockMapView extends Component {
    render() {
      return <View testID="map-view" {...this.props} />;
    }
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: props => <View testID="marker" {...props} />,
    Polyline: props => <View testID="polyline" {...props} />,
  };
});

const PIN_CONTENT = {
  destination: {lat: 50.94079, lng: 6.96031},
  pinColorHex: '#D32F2F',
  position: null,
  routePoints: [],
};
const ROUTE_CONTENT = {
  ...PIN_CONTENT,
  position: CURRENT_POSITION,
  routePoints: ROUTE_POINTS,
};

const animateToRegion = jest.fn();
MapView.prototype.animateToRegion = animateToRegion;

beforeEach(() => {
  animateToRegion.mockClear();
});

function getMapView() {
  return screen.getByTestId('map-view');
}

function emitLayout() {
  fireEvent(getMapView(), 'layout', {
    nativeEvent: {layout: {width: 390, height: 450}},
  });
}

function emitMapReady() {
  fireEvent(getMapView(), 'mapReady');
}

function renderReadyMap(content) {
  render(<StreetMap {...content} />);
  emitLayout();
  emitMapReady();
}

it.each([
  ['android', false, 'SchematicMap'],
  ['android', true, 'FocusedStreetMap'],
  ['ios', false, 'StreetMap'],
])(
  'on %s with hasGoogleMapsKey %s uses %s',
  (platform, hasGoogleMapsKey, expectedView) => {
    jest.isolateModules(() => {
      jest.doMock('../../../src/services/native/buildConfig', () => ({
        buildConfig: {hasGoogleMapsKey},
      }));
      const {Platform} = require('react-native');
      const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

      const {mapService} = require('../../../src/services/native/mapService');
      replacedPlatform.restore();

      expect(mapService.MapView.name).toBe(expectedView);
    });
  },
);

it('draws only the pin without a position and a route', () => {
  renderReadyMap(PIN_CONTENT);

  expect(screen.getByTestId('marker').props).toMatchObject({
    coordinate: {latitude: 50.94079, longitude: 6.96031},
    pinColor: '#D32F2F',
  });
  expect(getMapView()).toHaveProp('showsUserLocation', false);
  expect(screen.queryByTestId('polyline')).toBeNull();
});

it('draws the position and the route', () => {
  renderReadyMap(ROUTE_CONTENT);

  expect(getMapView()).toHaveProp('showsUserLocation', true);
  expect(screen.getByTestId('polyline')).toHaveProp(
    'coordinates',
    ROUTE_POINTS.map(({lat, lng}) => ({latitude: lat, longitude: lng})),
  );
});

it('adds the route after the pin, which Android would otherwise lose', () => {
  renderReadyMap(ROUTE_CONTENT);

  const children = screen.getAllByTestId(/marker|polyline/);

  expect(children.map(({props}) => props.testID)).toEqual([
    'marker',
    'polyline',
  ]);
});

it.each([
  ['is not ready', emitLayout],
  ['has no size', emitMapReady],
])('does not move the camera while the map %s', (_, emitEvent) => {
  render(<StreetMap {...ROUTE_CONTENT} />);

  emitEvent();

  expect(animateToRegion).not.toHaveBeenCalled();
});

it('centers a route that arrives later', () => {
  renderReadyMap(PIN_CONTENT);

  screen.rerender(<StreetMap {...ROUTE_CONTENT} />);

  expect(animateToRegion.mock.lastCall[0]).toMatchObject({
    latitude: expect.closeTo(50.939215, 6),
    longitude: expect.closeTo(6.958715, 6),
  });
});

it('leaves a panned map alone while the content is equal', () => {
  renderReadyMap(ROUTE_CONTENT);

  screen.rerender(
    <StreetMap {...ROUTE_CONTENT} routePoints={[...ROUTE_POINTS]} />,
  );

  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

it('recreates the map in the new style when the theme changes', () => {
  const createThemedMap = scheme => (
    <ColorSchemeProvider scheme={scheme}>
      <StreetMap {...PIN_CONTENT} />
    </ColorSchemeProvider>
  );
  render(createThemedMap('light'));
  const lightMap = getMapView();

  screen.rerender(createThemedMap('dark'));

  expect(lightMap).not.toBeOnTheScreen();
  expect(getMapView()).toHaveProp('userInterfaceStyle', 'dark');
});
