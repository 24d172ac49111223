import type {CallableContracts, Page} from './callableContract';
import cityData from './cityData.json';
import {contentMetadataSchema} from './contentMetadata';
import {createEnumField, pageRequestSchema, titleField} from './fields';
import {austrianCoordinateFields, type Coordinates} from './geography';

export const FEDERAL_STATES = [
  'Burgenland',
  'Kärnten',
  'Niederösterreich',
  'Oberösterreich',
  'Salzburg',
  'Steiermark',
  'Tirol',
  'Vorarlberg',
  'Wien',
] as const;
export type FederalState = (typeof FEDERAL_STATES)[number];

export interface City extends Coordinates {
  id: string;
  name: string;
  state: FederalState;
}

/** The cities that the app bundles and a new project starts with. Coordinates: GeoNames, CC BY 4.0. */
export const BUNDLED_CITIES = cityData as City[];

export const citySchema = contentMetadataSchema.shape({
  name: titleField.required(),
  state: createEnumField(FEDERAL_STATES).required(),
  ...austrianCoordinateFields,
});

export interface CityResponses {
  listCities: Page<City>;
}

export const cityCallables = {
  listCities: {access: 'public', schema: pageRequestSchema},
} satisfies CallableContracts<CityResponses>;
