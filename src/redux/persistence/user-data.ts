import {
  createMigrate,
  type MigrationManifest,
  type PersistConfig,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import type { KeyValueStorage } from '../../platform/storage';
import type { RootState } from '../types';

/**
 * A new field of a stored slice gets its initial value without a migration. For
 * any other change, add a function under the next version number; it receives
 * the state of the version before.
 */
const userDataMigrations: MigrationManifest = {
  1: state => state,
};

/** Stores what only this phone has. The query cache has a key of its own. */
export function createUserDataConfig(
  storage: KeyValueStorage,
  migrations = userDataMigrations,
): PersistConfig<RootState> {
  return {
    key: 'userData',
    storage,
    whitelist: ['session', 'settings', 'search', 'watchlist', 'notifications'],
    version: Math.max(...Object.keys(migrations).map(Number)),
    migrate: createMigrate(migrations),
    stateReconciler: autoMergeLevel2,
    // After a timeout, redux-persist would overwrite the stored state with the initial one.
    timeout: 0,
  };
}
