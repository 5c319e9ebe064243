import './test/native/mock-libraries';

import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { createFakeServer } from './test/fakes/fake-server';
import { createFakeSocket } from './test/fakes/fake-socket';

// The entry point takes no transport, so the network is replaced in its libraries.
const mockSocket = createFakeSocket();
jest.mock('socket.io-client', () => ({
  io: (...parameters) => mockSocket.createSocket(...parameters),
}));
axios.defaults.adapter = createFakeServer().adapter;

test('starts the app on the native services', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const PhoneApp = getRootComponent();

  render(<PhoneApp />);
  // One step opens the store, and the next mounts the navigation.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('My Seminars')).toBeOnTheScreen();
  expect(appName).toBe('Gremio');
  expect(BootSplash.hide).toHaveBeenCalled();
});
