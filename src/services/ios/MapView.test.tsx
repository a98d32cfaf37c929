import { fireEvent, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { convertToNativeRegion } from './mapRegions';
import { MapView } from './MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class Map extends Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return createElement('Map', this.props);
    }
  }
  return { __esModule: true, default: Map, Circle: 'Circle', Marker: 'Marker' };
});

const LONDON = { center: { lat: 51.5, lon: -0.1 }, spanM: 800 };
const PARIS = { center: { lat: 48.9, lon: 2.4 }, spanM: 800 };

function buildMap(overrides = {}) {
  return <MapView region={LONDON} marker={null} isInteractive {...overrides} />;
}

function getNativeView(type) {
  return screen.UNSAFE_getByType(type);
}

function renderReadyMap(overrides) {
  render(buildMap(overrides));
  fireEvent(getNativeView('Map'), 'mapReady');
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe('camera', () => {
  test('starts at the region without animating', () => {
    renderReadyMap();

    expect(getNativeView('Map').props.initialRegion).toEqual(convertToNativeRegion(LONDON));
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  test('defers a move until the map is ready', () => {
    render(buildMap());
    screen.rerender(buildMap({ region: PARIS }));
    expect(mockAnimateToRegion).not.toHaveBeenCalled();

    fireEvent(getNativeView('Map'), 'mapReady');

    expect(mockAnimateToRegion.mock.calls).toEqual([[convertToNativeRegion(PARIS), 350]]);
  });

  test('recentres for an equal region with a new identity', () => {
    renderReadyMap();

    screen.rerender(buildMap({ region: { ...LONDON } }));

    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
  });

  test('stays where it is when another prop changes', () => {
    renderReadyMap();

    screen.rerender(buildMap({ showsDevicePosition: true }));

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  test('moves without animation under Reduce Motion', () => {
    useReducedMotion.mockReturnValue(true);
    renderReadyMap();

    screen.rerender(buildMap({ region: PARIS }));

    expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.anything(), 0);
  });
});

describe('events', () => {
  test('reports the coordinate of a long-press', () => {
    const onLongPress = jest.fn();
    renderReadyMap({ onLongPress });

    const coordinate = { latitude: 48.9, longitude: 2.4 };
    getNativeView('Map').props.onLongPress({ nativeEvent: { coordinate } });

    expect(onLongPress.mock.calls).toEqual([[PARIS.center]]);
  });

  test('reports the region after the camera stops', () => {
    const onRegionChange = jest.fn();
    renderReadyMap({ onRegionChange });

    fireEvent(getNativeView('Map'), 'regionChangeComplete', convertToNativeRegion(PARIS));

    expect(onRegionChange).toHaveBeenCalledWith({
      center: PARIS.center,
      spanM: expect.closeTo(800),
    });
  });

  test('lets touches through when it is not interactive', () => {
    render(buildMap({ isInteractive: false, accessibilityLabel: 'Map' }));

    expect(screen.getByRole('image', { name: 'Map' })).toHaveProp('pointerEvents', 'none');
  });
});

describe('marker', () => {
  const marker = { coordinate: LONDON.center, kind: 'place', circleRadiusM: 200 };

  test('moves the same native views instead of replacing them', () => {
    renderReadyMap({ marker });
    const [circle, pin] = [getNativeView('Circle'), getNativeView('Marker')];

    screen.rerender(buildMap({ marker: { ...marker, coordinate: PARIS.center } }));

    expect(getNativeView('Circle')).toBe(circle);
    expect(getNativeView('Marker')).toBe(pin);
    expect(pin.props.coordinate).toEqual({ latitude: 48.9, longitude: 2.4 });
  });

  test('keeps the circle radius above 0', () => {
    renderReadyMap({ marker: { ...marker, circleRadiusM: 0 } });

    expect(getNativeView('Circle').props.radius).toBeGreaterThan(0);
  });
});
