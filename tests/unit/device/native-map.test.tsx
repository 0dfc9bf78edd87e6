import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Platform, Text } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { NativeMap } from '@/components/device/native-map';
import { DARK_COLORS } from '@/constants/theme';
import { usePhotoDisplayListener } from '@/hooks/app/use-photo-display-listener';
import { ThemeContext } from '@/hooks/app/use-theme';

// The library's JavaScript runs unchanged. Only its native module is absent.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const AREA = { lat: 40.68, lng: -73.94, radiusKm: 5 };
const MAP_PRESS = { nativeEvent: { coordinate: { latitude: 40.7, longitude: -73.9 } } };

function createMarker(id, onPress = undefined) {
  const content = <Text>{id}</Text>;
  return { id, lat: 40.69, lng: -73.95, accessibilityLabel: `Pin ${id}`, content, onPress };
}

function createMap(props) {
  return <NativeMap accessibilityLabel="Map" initialArea={AREA} markers={[]} {...props} />;
}

async function renderMap(props, options = undefined) {
  render(createMap(props), options);
  await emitMapReady();
}

function emitMapReady() {
  return act(async () => getMapView().children[0].props.onMapReady());
}

function getMapView() {
  return screen.UNSAFE_getByType(MapView);
}

function setScreenFocused(isFocused) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  screen.rerender(createMap({}));
}

function pressMarker(id) {
  const event = { stopPropagation: jest.fn() };
  fireEvent.press(screen.getByText(id), event);
  return event;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
});

test('centers the content of a marker on its coordinates', async () => {
  await renderMap({ markers: [createMarker('a')] });

  expect(screen.getByText('a')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    coordinate: { latitude: 40.69, longitude: -73.95 },
    anchor: { x: 0.5, y: 0.5 },
  });
});

test('draws the circle with its radius in meters', async () => {
  await renderMap({ circle: AREA });

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: { latitude: 40.68, longitude: -73.94 },
    radius: 5000,
  });
});

test('reports the coordinates of a map press', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  fireEvent.press(getMapView(), MAP_PRESS);

  expect(onPress).toHaveBeenCalledWith({ lat: 40.7, lng: -73.9 });
});

test('reports a marker press to the marker only', async () => {
  const [onPress, onMarkerPress] = [jest.fn(), jest.fn()];
  await renderMap({ onPress, markers: [createMarker('a', onMarkerPress)] });

  const event = pressMarker('a');
  jest.advanceTimersByTime(350);
  fireEvent.press(getMapView(), MAP_PRESS);

  expect(onMarkerPress).toHaveBeenCalledTimes(1);
  expect(event.stopPropagation).toHaveBeenCalled();
  expect(onPress).not.toHaveBeenCalled();
});

test('reports a map press one second after a marker press', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress, markers: [createMarker('a', jest.fn())] });

  pressMarker('a');
  jest.advanceTimersByTime(1000);
  fireEvent.press(getMapView(), MAP_PRESS);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('reuses markers by index on Android and by id on iOS', async () => {
  await renderMap({ markers: [createMarker('b')] });
  const { instance } = screen.UNSAFE_getByType(Marker);

  screen.rerender(createMap({ markers: [createMarker('a'), createMarker('b')] }));

  const instances = screen.UNSAFE_getAllByType(Marker).map((marker) => marker.instance);
  expect(instances.indexOf(instance)).toBe(Platform.select({ android: 0, ios: 1 }));
});

test.each([
  [false, undefined],
  [true, 'Pin a'],
])(
  'with isScreenReaderEnabled %s, sets the marker title to %s',
  async (isEnabled, expectedTitle) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);

    await renderMap({ markers: [createMarker('a')] });

    expect(screen.UNSAFE_getByType(Marker).props.title).toBe(expectedTitle);
  },
);

test.each([
  ['within a hemisphere', 360 / 1024],
  ['across the 180th meridian', 360 / 1024 - 360],
])('reports the zoom of a region %s', async (_, longitudeDelta) => {
  const onZoomChange = jest.fn();
  await renderMap({ onZoomChange });
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 256 } } });

  fireEvent(getMapView(), 'regionChangeComplete', { latitude: 0, longitude: 180, longitudeDelta });

  expect(onZoomChange).toHaveBeenCalledWith(10);
});

test('keeps the region of showArea short of the pole', async () => {
  const ref = createRef();
  await renderMap({ ref });
  const animateToRegion = jest.spyOn(getMapView().instance, 'animateToRegion').mockReturnValue();

  ref.current.showArea({ lat: 90, lng: 0, radiusKm: 50 });

  const [{ latitude, latitudeDelta, longitudeDelta }] = animateToRegion.mock.lastCall;
  expect(latitude + latitudeDelta / 2).toBeLessThan(90);
  expect(longitudeDelta).toBeLessThan(180);
});

test('renders a static map in lite mode and ignores its presses', async () => {
  await renderMap({ isStatic: true });

  expect(getMapView().props.liteMode).toBe(true);
  expect(screen.getByRole('img', { name: 'Map' })).toHaveStyle({ pointerEvents: 'none' });
});

test('styles both map providers from the dark palette', async () => {
  const theme = { colors: DARK_COLORS, isDark: true, isMotionReduced: false };
  const wrapper = ({ children }) => <ThemeContext value={theme}>{children}</ThemeContext>;

  await renderMap({}, { wrapper });

  expect(getMapView().props.userInterfaceStyle).toBe('dark');
  expect(getMapView().props.customMapStyle[0].stylers).toEqual([{ color: DARK_COLORS.mapLand }]);
});

test('unmounts the map of an unfocused screen on Android only', async () => {
  await renderMap({});

  setScreenFocused(false);

  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(
    Platform.select({ android: 0, ios: 1 }),
  );
});

test('passes the last region as initialRegion after a refocus on Android only', async () => {
  const region = { latitude: 41, longitude: -74, latitudeDelta: 0.2, longitudeDelta: 0.1 };
  await renderMap({});
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 390 } } });
  fireEvent(getMapView(), 'regionChangeComplete', region);

  setScreenFocused(false);
  setScreenFocused(true);

  const expectedLatitude = Platform.select({ android: region.latitude, ios: AREA.lat });
  expect(getMapView().props.initialRegion.latitude).toBe(expectedLatitude);
});

test('passes mapPadding only after onMapReady', async () => {
  render(createMap({ bottomInset: 200 }));
  expect(getMapView().props.mapPadding).toBeUndefined();

  await emitMapReady();

  expect(getMapView().props.mapPadding).toMatchObject({ bottom: 200 });
});

test('withholds mapPadding again from the map that Android remounts', async () => {
  await renderMap({});

  setScreenFocused(false);
  setScreenFocused(true);

  expect(getMapView().props.mapPadding === undefined).toBe(Platform.OS === 'android');
});

test('defers showArea until onMapReady', async () => {
  const ref = createRef();
  render(createMap({ ref }));
  const animateToRegion = jest.spyOn(getMapView().instance, 'animateToRegion').mockReturnValue();
  ref.current.showArea(AREA);
  expect(animateToRegion).not.toHaveBeenCalled();

  await emitMapReady();

  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test('redraws a marker on Android when its photo is displayed', async () => {
  const Photo = () => <Text onDisplay={usePhotoDisplayListener()}>Photo</Text>;
  await renderMap({ markers: [{ ...createMarker('a'), content: <Photo /> }] });
  const redraw = jest.spyOn(screen.UNSAFE_getByType(Marker).instance, 'redraw').mockReturnValue();

  fireEvent(screen.getByText('Photo'), 'display');

  expect(redraw).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
