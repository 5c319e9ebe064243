import { fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { createFakeServices } from '../../test/fakes/fake-services';
import { renderApp } from '../../test/render-app';

test('starts on the tabs', async () => {
  await renderApp();

  expect(screen.getByText('My Seminars')).toBeOnTheScreen();
});

test('speaks the language of the phone', async () => {
  const services = createFakeServices();
  services.locale.getLanguageCodes.mockReturnValue(['de']);

  await renderApp({ services });

  expect(screen.getByText('Meine Seminare')).toBeOnTheScreen();
});

test('overwrites nothing while the storage is unreadable', async () => {
  const services = createFakeServices();
  services.storage.getItem = jest.fn().mockRejectedValue(new Error('locked'));
  render(<App services={services} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(/cannot read its data/)).toBeOnTheScreen();
  expect(services.splashScreen.hide).toHaveBeenCalled();
  expect(services.storage.items.size).toBe(0);
});
