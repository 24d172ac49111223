import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  roundCoordinates,
  type Bounds,
  type Coordinates,
  type Offer,
} from '@zuckerl/contracts';
import {RefreshControl} from 'react-native';
import type {MapCanvasProps} from '@/shared/services/mapCanvas';
import {pressControl, typeText} from './renderApp';
import {TestMapCanvas} from './standIns/TestMapCanvas';
import {createTestPhone, type TestPhone} from './testPhone';

const SEARCH_LABEL = /^Search offers/;

/** As a partner's name and a search query, it selects one test's offers in the shared project. */
export function createSearchWord(): string {
  return `p${randomUUID().slice(-12)}`;
}

export function createPhoneWithLocation(
  status: 'granted' | 'denied',
): TestPhone {
  const phone = createTestPhone();
  phone.locationPermission.status = status;
  return phone;
}

export function getCardName({title}: Pick<Offer, 'title'>): RegExp {
  return new RegExp(`^${title},`);
}

export function getPinName({partnerName, title}: Offer): string {
  return `${partnerName}: ${title}`;
}

export function getHeartName({title}: Pick<Offer, 'title'>): string {
  return `Save offer: ${title}`;
}

/** Submits the search, which skips its debounce delay. */
export async function searchOffers(query: string): Promise<void> {
  await typeText(SEARCH_LABEL, query);
  await act(async () =>
    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing'),
  );
}

export async function refreshOfferList(): Promise<void> {
  await act(async () =>
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  );
}

export async function openMap(): Promise<void> {
  await pressControl('Map', 'radio');
  await screen.findByLabelText('Map of offers');
}

export function getMapProps(): MapCanvasProps {
  return screen.UNSAFE_getByType(TestMapCanvas).props as MapCanvasProps;
}

/** Rounded to three decimals. */
export function getMapCenter(): Coordinates {
  const {north, south, east, west} = getMapProps().targetBounds;
  return roundCoordinates({lat: (north + south) / 2, lng: (east + west) / 2});
}

export function buildBounds({lat, lng}: Coordinates): Bounds {
  return {
    north: lat + 0.02,
    south: lat - 0.02,
    east: lng + 0.02,
    west: lng - 0.02,
  };
}

export async function panMap(center: Coordinates): Promise<void> {
  await act(async () => getMapProps().onBoundsChange(buildBounds(center)));
}
