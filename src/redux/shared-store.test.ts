import { createFakeServices } from '../../test/fakes/fake-services';
import { acquireStore } from './shared-store';
import { appearanceChosen, languageChosen } from './slices/settings-slice';

test('a task that outlasts the UI does not overwrite what the user changed', async () => {
  const services = createFakeServices();
  const taskStore = await acquireStore(services);
  const uiStore = await acquireStore(services);

  uiStore.dispatch(appearanceChosen('dark'));
  await uiStore.close();
  taskStore.dispatch(languageChosen('de'));
  await taskStore.close();

  const restartedStore = await acquireStore(services);
  expect(restartedStore.getState().settings).toEqual({
    appearance: 'dark',
    language: 'de',
  });
  await restartedStore.close();
});

test('tries again after the storage was unreadable', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValueOnce(new Error('locked'));
  await expect(acquireStore(services)).rejects.toThrow('locked');

  const store = await acquireStore(services);

  expect(store.getState().settings.appearance).toBe('system');
  await store.close();
});
