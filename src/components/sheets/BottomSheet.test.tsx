import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { pressControl } from '../../../test/form-input';
import { renderApp } from '../../../test/render-app';
import { renderSeminar } from '../../../test/render-seminar';

afterEach(() => jest.restoreAllMocks());

test('does not cover a screen that opens above its own', async () => {
  const { navigation } = await renderApp({ tab: 'More' });
  await pressControl(/Appearance/);
  expect(screen.getByText('Follows your phone')).toBeOnTheScreen();

  await act(async () => navigation.navigate('Glossary'));

  await waitFor(() =>
    expect(
      screen.queryByText('Follows your phone', { includeHiddenElements: true }),
    ).toBeNull(),
  );
});

test('on iOS, a menu item waits until the modal is dismissed', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  // Withholds the `onDismiss` event.
  jest.spyOn(Modal.prototype, 'componentDidUpdate').mockImplementation();
  const { services } = await renderSeminar();
  await pressControl('Share');
  await pressControl('Send to colleagues');
  await waitFor(() => expect(screen.queryByText('Copy link')).toBeNull());
  expect(services.sharing.shareText).not.toHaveBeenCalled();

  const modal = screen
    .UNSAFE_getAllByType(Modal)
    .find(({ props }) => props['aria-label'] === 'Share this seminar');
  await act(async () => modal.props.onDismiss());

  expect(services.sharing.shareText).toHaveBeenCalledTimes(1);
});
