import type {MigrationManifest} from 'redux-persist';
import type {AnySchema} from 'yup';

/** How a slice is stored on the phone. A change of shape needs a higher `version` and a migration. */
export interface StorageFormat {
  key: string;
  version: number;
  /** Stored data that violates it after the migrations counts as corrupt. */
  schema: AnySchema;
  migrations?: MigrationManifest;
}
