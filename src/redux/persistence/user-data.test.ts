import { legacy_createStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { createTestStore } from '../../../test/create-test-store';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { rootReducer } from '../root-reducer';
import { appearanceChosen } from '../slices/settings-slice';
import { createUserDataConfig } from './user-data';

function createServicesWithSettings(settings) {
  const services = createFakeServices();
  services.storage.items.set(
    'persist:userData',
    JSON.stringify({
      settings: JSON.stringify(settings),
      _persist: '{"version":1,"rehydrated":true}',
    }),
  );
  return services;
}

test('settings survive a restart', async () => {
  const { store, services } = await createTestStore();
  store.dispatch(appearanceChosen('dark'));
  await store.flush();

  const restarted = await createTestStore({ services });

  expect(restarted.store.getState().settings.appearance).toBe('dark');
});

test('a field that the stored state lacks gets its initial value', async () => {
  const services = createServicesWithSettings({ language: 'de' });

  const { store } = await createTestStore({ services });

  expect(store.getState().settings).toEqual({
    language: 'de',
    appearance: 'system',
  });
});

test('runs only the migrations that are newer than the stored state', async () => {
  const { storage } = createServicesWithSettings({
    language: 'de',
    isDark: true,
  });
  const config = createUserDataConfig(storage, {
    1: () => undefined,
    2: ({ settings: { isDark, language }, ...state }) => ({
      ...state,
      settings: { language, appearance: isDark ? 'dark' : 'light' },
    }),
  });
  const store = legacy_createStore(persistReducer(config, rootReducer));

  await new Promise(resolve => persistStore(store, null, resolve));

  expect(store.getState().settings).toEqual({
    language: 'de',
    appearance: 'dark',
  });
  expect(store.getState()._persist.version).toBe(2);
});
