import { screen } from '@testing-library/react-native';

import { noResponse } from '../../../test/fakes/fake-server';
import { fillFields, pressControl } from '../../../test/form-input';
import { renderApp } from '../../../test/render-app';

const textLabel = 'Your message (optional)';

async function sendFeedback() {
  await pressControl('4 stars', 'radio');
  fillFields({ [textLabel]: 'More online dates, please.' });
  await pressControl('Send feedback');
}

test('sends the rating, the text and the app version, and closes', async () => {
  const { server, navigation } = await renderApp({
    tab: 'More',
    route: 'Feedback',
    replies: { 'POST /feedback': null },
  });

  await sendFeedback();

  expect(server.listRequests('POST /feedback')[0].body).toEqual({
    rating: 4,
    text: 'More online dates, please.',
    appVersion: '1.0.0',
  });
  expect(navigation.getCurrentRoute().name).toBe('More');
});

test('asks for a rating', async () => {
  await renderApp({ route: 'Feedback' });

  await pressControl('Send feedback');

  expect(screen.getByText('Choose a rating.')).toBeOnTheScreen();
});

test('the text survives a failed send', async () => {
  await renderApp({
    route: 'Feedback',
    replies: { 'POST /feedback': noResponse },
  });

  await sendFeedback();

  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText(textLabel)).toHaveDisplayValue(
    'More online dates, please.',
  );
});
