import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import '@/services/i18n';
import TripMap from './TripMap';

jest.mock('@/hooks/useBusiness', () => ({ useBusiness: () => ({ homeArea: null }) }));
jest.mock('@/hooks/useRegion', () => ({ useRegion: () => ({ data: undefined }) }));

const DOOR = { lat: 51.5, lng: -0.1 };
const VAN = { lat: 51.48, lng: -0.12 };
const native = { injectJavaScript: jest.fn(), animateToRegion: jest.fn() };

function show(props, { hasKey }) {
  Constants.expoConfig.extra.googleMaps[Platform.OS] = hasKey;
  render(<TripMap {...props} />, { createNodeMock: () => native });
}

const map = () => screen.getByLabelText('Map');
const pageSays = (message) =>
  fireEvent(map(), 'message', { nativeEvent: { data: JSON.stringify(message) } });

function lastPosted() {
  const postMessage = jest.fn();
  new Function('window', native.injectJavaScript.mock.lastCall[0])({ postMessage });
  return postMessage.mock.lastCall[0];
}

describe('a build with no Google key', () => {
  test("shows the server's map, tells it the trip, and takes a pin from it", () => {
    const onPick = jest.fn();
    show({ destination: DOOR, position: VAN, stale: true, onPick }, { hasKey: false });
    expect(map().props.source.uri).toMatch(/\/map\/embed\?language=en$/);

    pageSays({ type: 'ready' });
    expect(lastPosted()).toMatchObject({
      destination: DOOR,
      position: VAN,
      stale: true,
      canPick: true,
    });
    pageSays({ type: 'pick', place: VAN });
    expect(onPick).toHaveBeenCalledWith(VAN);
  });

  test('tells a reloaded page everything again', () => {
    show({ destination: DOOR }, { hasKey: false });
    pageSays({ type: 'ready' });
    pageSays({ type: 'ready' });
    expect(native.injectJavaScript).toHaveBeenCalledTimes(2);
  });

  test('says when the map does not load, and goes on trying', () => {
    jest.useFakeTimers();
    show({ destination: DOOR }, { hasKey: false });
    act(() => jest.advanceTimersByTime(15_000));
    expect(screen.getByText('The map could not be loaded.')).toBeOnTheScreen();
    pageSays({ type: 'ready' });
    expect(screen.queryByText('The map could not be loaded.')).toBeNull();
  });
});

describe('a build with a Google key', () => {
  test('frames the van and the door, until the owner moves the view', () => {
    show({ destination: DOOR, position: VAN }, { hasKey: true });
    fireEvent(map(), 'mapReady');
    const [region] = native.animateToRegion.mock.lastCall;
    expect(region.latitude).toBeCloseTo(51.49);
    expect(region.latitudeDelta).toBeGreaterThan(0.02);

    fireEvent(map(), 'regionChangeComplete', region, { isGesture: true });
    screen.rerender(<TripMap destination={DOOR} position={{ ...VAN, lat: 51.49 }} />);
    expect(native.animateToRegion).toHaveBeenCalledTimes(1);
    fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));
    expect(native.animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(51.495);
  });

  test('a tap or a drag chooses the door', () => {
    const onPick = jest.fn();
    show({ destination: DOOR, onPick }, { hasKey: true });
    const at = (latitude) => ({ nativeEvent: { coordinate: { latitude, longitude: -0.2 } } });
    fireEvent.press(map(), at(51.1));
    fireEvent(screen.getByLabelText('Destination'), 'dragEnd', at(51.2));
    expect(onPick.mock.calls).toEqual([[{ lat: 51.1, lng: -0.2 }], [{ lat: 51.2, lng: -0.2 }]]);
  });
});
