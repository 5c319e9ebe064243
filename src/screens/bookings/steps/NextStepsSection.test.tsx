import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBooking, buildUpdatedAt } from '../../../../test/builders';
import { createDeferredReply, fail } from '../../../../test/fakes/fake-server';
import { flushReplies } from '../../../../test/flush-replies';
import { pressControl } from '../../../../test/form-input';
import { renderSeminar } from '../../../../test/render-seminar';

const updateRoute = 'PATCH /bookings/booking-1';
const replies = {
  [updateRoute]: ({ body }) =>
    buildBooking({ ...body, updatedAt: buildUpdatedAt(2) }),
};

function getStep(name) {
  return screen.getByRole('checkbox', { name });
}

test.each([
  ['worksCouncil', ['Committee resolution', 'Inform your employer']],
  ['economicCommittee', ['Committee resolution', 'Inform your employer']],
  ['disabilityRep', ['Inform your employer']],
  ['other', ['Ask your employer']],
])('the role %s ticks off %j', async (role, expectedNames) => {
  await renderSeminar({ booking: {}, profile: { role } });

  expect(screen.getAllByRole('checkbox')).toEqual(expectedNames.map(getStep));
});

test('open steps do not block Book now', async () => {
  await renderSeminar({ booking: { completedSteps: [] } });

  expect(screen.getByRole('button', { name: /Book now/ })).toBeEnabled();
});

test('a tick shows before the reply, and a quick second tick keeps it', async () => {
  const { server } = await renderSeminar({
    booking: {},
    replies: { [updateRoute]: createDeferredReply().promise },
  });

  fireEvent.press(getStep('Committee resolution'));
  await waitFor(() => expect(getStep('Committee resolution')).toBeChecked());
  fireEvent.press(getStep('Inform your employer'));
  await flushReplies();

  expect(server.listRequests(updateRoute)[1].body).toEqual({
    completedSteps: ['resolution', 'employerNotice'],
  });
});

test('a tick can be taken back', async () => {
  const { server } = await renderSeminar({
    booking: { completedSteps: ['resolution'] },
    replies,
  });

  fireEvent.press(getStep('Committee resolution'));
  await flushReplies();

  expect(server.listRequests(updateRoute)[0].body).toEqual({
    completedSteps: [],
  });
});

test('a tick that is not stored is undone with a message', async () => {
  await renderSeminar({
    booking: {},
    replies: { [updateRoute]: fail(503, 'service_unavailable') },
  });

  fireEvent.press(getStep('Committee resolution'));

  expect(await screen.findByText(/service is busy/)).toBeOnTheScreen();
  expect(getStep('Committee resolution')).not.toBeChecked();
});

test('the meeting date and the reason are saved', async () => {
  const { server } = await renderSeminar({ booking: {}, replies });
  await pressControl(/Details for the documents/);
  await pressControl(/Meeting date/);
  fireEvent(screen.getByTestId('date-picker'), 'change', '2026-03-02');
  fireEvent.changeText(
    screen.getByLabelText('Why the seminar is necessary'),
    'Newly elected',
  );

  await pressControl('Save');

  expect(server.listRequests(updateRoute)[0].body).toEqual({
    meetingDate: '2026-03-02',
    necessityReason: 'Newly elected',
  });
});

test('the meeting date can be removed', async () => {
  const { server } = await renderSeminar({
    booking: { meetingDate: '2026-03-02' },
    replies,
  });
  await pressControl(/Meeting on 2 Mar/);

  await pressControl('Remove the date');
  await pressControl('Save');

  expect(server.listRequests(updateRoute)[0].body).toEqual({
    meetingDate: null,
  });
});

test('a role without a resolution is not asked for a meeting date', async () => {
  await renderSeminar({ booking: {}, profile: { role: 'disabilityRep' } });

  await pressControl(/Details for the documents/);

  expect(
    screen.getByLabelText('Why the seminar is necessary'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Meeting date')).not.toBeOnTheScreen();
});
