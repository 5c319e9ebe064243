import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { createTestStore } from '../../test/create-test-store';
import { createFakeServices } from '../../test/fakes/fake-services';
import { flushReplies } from '../../test/flush-replies';
import { renderApp } from '../../test/render-app';
import { AppProviders } from '../app/AppProviders';
import { RootNavigator } from './RootNavigator';

async function openLinks(urls) {
  const { services, navigation } = await renderApp();
  for (const url of urls) {
    await act(async () => services.deepLinks.open(url));
    await flushReplies();
  }
  return navigation
    .getRootState()
    .routes.map(route => route.params?.code ?? route.name);
}

test('the link that launched the app opens its seminar', async () => {
  const services = createFakeServices();
  services.deepLinks.getInitialUrl.mockResolvedValue(
    'https://gremio.test/s/br-1042',
  );

  const { navigation } = await renderApp({ services });

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SeminarDetail',
    params: { code: 'BR-1042' },
  });
});

test('a restart after a crash does not open the launch link again', async () => {
  const { services, store } = await createTestStore();
  services.deepLinks.getInitialUrl.mockResolvedValue(
    'gremio://seminars/BR-1042',
  );
  const navigation = createNavigationContainerRef();
  const buildApp = key => (
    <AppProviders services={services} store={store}>
      <RootNavigator key={key} ref={navigation} />
    </AppProviders>
  );
  render(buildApp('crashed'));
  await flushReplies();

  screen.rerender(buildApp('restarted'));
  await flushReplies();

  expect(navigation.getCurrentRoute().name).toBe('Search');
});

test('a link opens above the seminar that is already open', async () => {
  expect(
    await openLinks(['gremio://seminars/BR-1042', 'gremio://seminars/AZ-1801']),
  ).toEqual(['Tabs', 'BR-1042', 'AZ-1801']);
});

test('a link that is delivered twice opens one screen', async () => {
  expect(
    await openLinks(['gremio://seminars/BR-1042', 'gremio://seminars/BR-1042']),
  ).toEqual(['Tabs', 'BR-1042']);
});

test('a link without a valid code opens nothing and says so', async () => {
  expect(await openLinks(['gremio://seminars/BR-1'])).toEqual(['Tabs']);
  expect(
    screen.getByText('This link does not lead to a seminar.'),
  ).toBeOnTheScreen();
});
