import { createNavigationContainerRef } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { AppProviders } from '../src/app/AppProviders';
import { RootNavigator } from '../src/navigation/RootNavigator';
import type { StackParamList, TabParamList } from '../src/navigation/routes';
import { createTestStore, type TestStoreOptions } from './create-test-store';
import { flushReplies } from './flush-replies';

export interface RenderAppOptions extends TestStoreOptions {
  tab?: keyof TabParamList;
  /** Opens above the tab. */
  route?: keyof StackParamList;
  /** For `route`, or for `tab` when there is no route. */
  params?: object;
}

/** Renders the whole app, with its real store and navigation. */
export async function renderApp({
  tab = 'Search',
  route,
  params,
  ...storeOptions
}: RenderAppOptions = {}) {
  const context = await createTestStore(storeOptions);
  const navigation = createNavigationContainerRef<StackParamList>();
  const tabs = {
    name: 'Tabs',
    state: { routes: [{ name: tab, params: route ? undefined : params }] },
  };
  const routes = route ? [tabs, { name: route, params }] : [tabs];

  render(
    <AppProviders services={context.services} store={context.store}>
      <RootNavigator ref={navigation} initialState={{ routes }} />
    </AppProviders>,
  );
  await flushReplies();
  return { ...context, navigation };
}
