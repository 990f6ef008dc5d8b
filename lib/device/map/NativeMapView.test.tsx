import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import MapView from 'react-native-maps';

import type { MapHandle, MapViewProps } from '@/lib/device/services';

import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');

  class MockMapView extends Component {
    fitToCoordinates() {}

    render() {
      return createElement('MapView', this.props);
    }
  }

  return { __esModule: true, default: MockMapView, Marker: 'Marker', Circle: 'Circle' };
});

const POINTS = [
  { lat: 19, lng: -100 },
  { lat: 20, lng: -99 },
];
const CORNERS = [
  { latitude: 19, longitude: -100 },
  { latitude: 20, longitude: -99 },
];
const MARKER = {
  id: 'visit-13',
  point: { lat: 19, lng: -100 },
  accessibilityLabel: 'Visit 13',
  content: <Text>13</Text>,
  appearanceKey: 'pending',
  onPress: jest.fn(),
};

const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates');

function buildMap(props: Partial<MapViewProps> = {}) {
  return <NativeMapView markers={[MARKER]} initialPoints={POINTS} {...props} />;
}

async function loadMap() {
  await fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
  await fireEvent(screen.getByTestId('map'), 'mapReady');
  await act(() => jest.runOnlyPendingTimers());
}

function getMarkerProps() {
  return screen.getByRole('button', { name: 'Visit 13' }).parent?.props;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('offers no directions toolbar', async () => {
  await render(buildMap());

  expect(screen.getByTestId('map')).toHaveProp('toolbarEnabled', false);
});

it('does not fit a map that has no size yet', async () => {
  await render(buildMap());

  await fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(fitToCoordinates).not.toHaveBeenCalled();
});

it('fits the initial points once the map has loaded', async () => {
  await render(buildMap());

  await loadMap();

  expect(fitToCoordinates).toHaveBeenCalledWith(
    CORNERS,
    expect.objectContaining({ animated: false }),
  );
});

it('keeps a fit that is requested before the map has loaded', async () => {
  const ref = createRef<MapHandle>();
  await render(buildMap({ ref, initialPoints: [] }));

  await act(() => ref.current?.fitToPoints(POINTS));
  await loadMap();

  expect(fitToCoordinates).toHaveBeenCalledWith(
    CORNERS,
    expect.objectContaining({ animated: true }),
  );
});

it('stops tracking a marker after its first draw', async () => {
  await render(buildMap());

  await loadMap();

  expect(getMarkerProps()?.tracksViewChanges).toBe(false);
});

it('draws a marker again when its appearance changes', async () => {
  await render(buildMap());
  await loadMap();

  await screen.rerender(buildMap({ markers: [{ ...MARKER, appearanceKey: 'visited' }] }));

  expect(getMarkerProps()?.tracksViewChanges).toBe(true);
});

it('reports a press on a marker', async () => {
  await render(buildMap());

  await fireEvent.press(screen.getByRole('button', { name: 'Visit 13' }));

  expect(MARKER.onPress).toHaveBeenCalledTimes(1);
});

it('draws the position beneath the lowest pin, because the top marker takes a tap', async () => {
  const userFix = { ...MARKER.point, accuracyM: 10, timestampMs: 0, isMocked: false };

  await render(buildMap({ userFix, markers: [{ ...MARKER, zIndex: 1 }] }));

  const positionMarker = screen.getByTestId('user-position').parent;
  expect(positionMarker?.props.zIndex).toBeLessThan(getMarkerProps()?.zIndex);
});
