import { act, screen } from '@testing-library/react-native';

import { fail } from '../../test/fakes/fake-server';
import { pressControl } from '../../test/form-input';
import { flushReplies } from '../../test/flush-replies';
import { renderSeminar } from '../../test/render-seminar';

test('an open seminar loads its weather again after the session has ended', async () => {
  const day = { date: '2027-01-11', minC: 1, maxC: 6, condition: 'rain' };
  const { socket } = await renderSeminar({
    replies: {
      'GET /seminars/seminar-1/weather': [day],
      'POST /auth/refresh': fail(401, 'not_authenticated'),
    },
  });
  await act(socket.accept);
  await flushReplies();

  act(socket.close);
  await flushReplies();
  await pressControl('Back');

  expect(screen.getByLabelText(/Rain/i)).toBeOnTheScreen();
});
