import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {boundsSchema} from '@zuckerl/contracts';
import {Text} from 'react-native';
import MapView, {Marker} from 'react-native-maps';
import {NativeMapCanvas} from '@/native/NativeMapCanvas';
import type {CanvasMarker, MapCanvasProps} from '@/shared/services/mapCanvas';
import {darkTheme} from '@/shared/styles/themes';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));

const BOUNDS = {north: 48, south: 47, east: 16, west: 14};
const REGION = {
  latitude: 47.5,
  longitude: 15,
  latitudeDelta: 1,
  longitudeDelta: 2,
};

function buildMarker(overrides: Partial<CanvasMarker> = {}): CanvasMarker {
  return {
    id: 'pin',
    lat: 47.2,
    lng: 15.4,
    accessibilityLabel: 'Forno',
    content: <Text>Pin</Text>,
    anchor: 'bottom',
    isSelected: false,
    onPress: jest.fn(),
    ...overrides,
  };
}

function buildCanvas(overrides: Partial<MapCanvasProps> = {}) {
  return (
    <NativeMapCanvas
      accessibilityLabel="Map"
      targetBounds={BOUNDS}
      markers={[buildMarker()]}
      userCoordinates={undefined}
      onBoundsChange={jest.fn()}
      onBackgroundPress={jest.fn()}
      {...overrides}
    />
  );
}

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_getByType(Marker);
const finishDrawing = () => act(() => jest.advanceTimersByTime(500));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('NativeMapCanvas', () => {
  it('starts at the target bounds, and neither rotates nor tilts', () => {
    render(buildCanvas());

    expect(getMap().props).toMatchObject({
      initialRegion: REGION,
      rotateEnabled: false,
      pitchEnabled: false,
      showsUserLocation: false,
    });
  });

  it('moves to new target bounds once the map is ready', () => {
    const animateToRegion = jest.fn();
    render(buildCanvas(), {createNodeMock: () => ({animateToRegion})});
    screen.rerender(
      buildCanvas({targetBounds: {...BOUNDS, east: 17, west: 15}}),
    );
    expect(animateToRegion).not.toHaveBeenCalled();

    fireEvent(getMap(), 'mapReady');

    expect(animateToRegion.mock.calls).toEqual([
      [{...REGION, longitude: 16}, 350],
    ]);
  });

  it('reports the visible region as bounds', () => {
    const onBoundsChange = jest.fn();
    render(buildCanvas({onBoundsChange}));

    fireEvent(getMap(), 'regionChangeComplete', REGION);

    expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS);
  });

  it.each([
    {latitude: 70, longitude: 100, latitudeDelta: 120, longitudeDelta: 200},
    {latitude: 0, longitude: 175, latitudeDelta: 40, longitudeDelta: -330},
  ])('reports bounds that the server accepts for %j', region => {
    const onBoundsChange = jest.fn();
    render(buildCanvas({onBoundsChange}));

    fireEvent(getMap(), 'regionChangeComplete', region);

    expect(boundsSchema.isValidSync(onBoundsChange.mock.calls[0][0])).toBe(
      true,
    );
  });

  it('creates a dark map at the visible region when the theme changes', () => {
    const visibleRegion = {...REGION, latitude: 46.5};
    render(buildCanvas());
    const lightMap = getMap();
    fireEvent(lightMap, 'regionChangeComplete', visibleRegion);
    const themeSpy = jest
      .spyOn(jest.requireMock('react-native-unistyles'), 'useUnistyles')
      .mockReturnValue({theme: darkTheme});

    screen.rerender(buildCanvas());
    themeSpy.mockRestore();

    expect(lightMap).not.toBeOnTheScreen();
    expect(getMap().props).toMatchObject({
      userInterfaceStyle: 'dark',
      initialRegion: visibleRegion,
    });
  });
});

describe('a native marker', () => {
  it('has its bottom edge on the coordinates on both platforms', () => {
    render(buildCanvas());

    fireEvent(screen.getByLabelText('Forno'), 'layout', {
      nativeEvent: {layout: {height: 60}},
    });

    expect(getMarker().props).toMatchObject({
      coordinate: {latitude: 47.2, longitude: 15.4},
      anchor: {x: 0.5, y: 1},
      centerOffset: {x: 0, y: -30},
    });
  });

  it('stops tracking view changes once drawn, also for a later search result', () => {
    render(buildCanvas());
    expect(getMarker().props.tracksViewChanges).toBe(true);

    finishDrawing();
    screen.rerender(buildCanvas({markers: [buildMarker()]}));

    expect(getMarker().props.tracksViewChanges).toBe(false);
  });

  it('is drawn again, above the others, when it is selected', () => {
    render(buildCanvas());
    finishDrawing();

    screen.rerender(buildCanvas({markers: [buildMarker({isSelected: true})]}));

    expect(getMarker().props).toMatchObject({
      tracksViewChanges: true,
      zIndex: 1,
    });
  });

  it('handles its press without passing it on to the map', () => {
    const marker = buildMarker();
    render(buildCanvas({markers: [marker]}));

    fireEvent.press(getMarker());

    expect(marker.onPress).toHaveBeenCalledTimes(1);
    expect(getMarker().props.stopPropagation).toBe(true);
  });
});
