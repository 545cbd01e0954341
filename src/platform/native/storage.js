import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NativeModules} from 'react-native';

const DATABASE_NAME = 'aisleworks';

export const storage = createAsyncStorage(DATABASE_NAME);

/**
 * Resolves when every committed write would survive a power failure. AsyncStorage commits to SQLite's
 * write-ahead log without fsync and has no setting for it, so the app's own module syncs that file.
 */
export function flushStorage() {
  return NativeModules.StorageFlush.flushDatabase(DATABASE_NAME);
}
