import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSeminarDetail } from '../../../test/builders';
import { fail } from '../../../test/fakes/fake-server';
import { pressControl } from '../../../test/form-input';
import { renderSeminar } from '../../../test/render-seminar';

describe('hotel', () => {
  const { hotel } = buildSeminarDetail();

  test('a three-line address reaches the maps app as one line', async () => {
    const address = 'Haus B\nKanalweg 12\n22297 Hamburg';
    const { services } = await renderSeminar({
      seminar: { hotel: { ...hotel, address } },
    });

    fireEvent.press(screen.getByRole('link', { name: /Kanalweg/ }));

    expect(services.externalLinks.navigateToAddress).toHaveBeenCalledWith(
      'Haus B, Kanalweg 12, 22297 Hamburg',
    );
  });

  test.each([
    ['Navigate', 'navigateToAddress', /No maps app/],
    ['Call', 'dialPhoneNumber', /The number is \+49 40 123456/],
    ['Website', 'openUrl', /No app on this phone/],
  ])('%s reports when no app opens', async (label, method, expectedMessage) => {
    const { services } = await renderSeminar();
    services.externalLinks[method].mockResolvedValue(false);

    await pressControl(label);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('without a number and a website it offers Navigate only', async () => {
    await renderSeminar({
      seminar: { hotel: { ...hotel, phone: null, website: null } },
    });

    expect(screen.getByText('Navigate')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Call|Website)$/)).not.toBeOnTheScreen();
  });
});

describe('weather', () => {
  const route = 'GET /seminars/seminar-1/weather';
  const day = { date: '2026-01-12', minC: -0.4, maxC: 6.5, condition: 'rain' };

  test('a day is read out in whole degrees', async () => {
    await renderSeminar({ replies: { [route]: [day] } });

    expect(
      await screen.findByLabelText('Monday: rain, 0 to 7 degrees'),
    ).toBeOnTheScreen();
  });

  test('the credit links to Open-Meteo', async () => {
    const { services } = await renderSeminar({ replies: { [route]: [day] } });

    fireEvent.press(await screen.findByRole('link', { name: /Open-Meteo/ }));

    expect(services.externalLinks.openUrl).toHaveBeenCalledWith(
      'https://open-meteo.com/',
    );
  });

  test('a failure shows "Weather unavailable" and leaves Reserve enabled', async () => {
    await renderSeminar({
      replies: { [route]: fail(503, 'weather_unavailable') },
    });

    expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reserve' })).toBeEnabled();
  });

  test('offline it shows "Weather unavailable"', async () => {
    const { services } = await renderSeminar({ replies: { [route]: [day] } });

    act(() => services.connectivity.setConnected(false));

    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  test('a denied permission leads to the system settings', async () => {
    const { services } = await renderSeminar();
    services.calendar.addEvent.mockResolvedValue('denied');

    await pressControl('Add to calendar');
    await pressControl('Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  test('an editor that cannot open is reported', async () => {
    const { services } = await renderSeminar();
    services.calendar.addEvent.mockRejectedValue(new Error('No calendar app'));

    await pressControl('Add to calendar');

    expect(
      screen.getByText('The calendar could not be opened.'),
    ).toBeOnTheScreen();
  });
});

describe('participants', () => {
  const route = 'GET /seminars/seminar-1/participants';
  const replies = {
    [route]: [
      {
        firstName: 'Deniz',
        lastName: 'Yilmaz',
        role: 'disabilityRep',
        employer: 'Nordwerk AG',
      },
    ],
  };
  const entitledUser = {
    booking: { status: 'booked' },
    profile: { profileUnlocked: true },
    replies,
  };

  test('a booked, unlocked user sees name, role and employer', async () => {
    await renderSeminar(entitledUser);

    expect(await screen.findByText('Deniz Yilmaz')).toBeOnTheScreen();
    expect(
      screen.getByText('Disability representative · Nordwerk AG'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['booked', false],
    ['reserved', true],
    ['waitlisted', true],
    ['pendingConfirmation', true],
    ['cancelled', true],
  ])(
    'status %s with profileUnlocked %s has no section',
    async (status, profileUnlocked) => {
      const { server } = await renderSeminar({
        booking: { status },
        profile: { profileUnlocked },
        replies,
      });

      expect(screen.queryByText('Participants')).not.toBeOnTheScreen();
      expect(server.listRequests(route)).toHaveLength(0);
    },
  );

  test('the names are never stored on the phone', async () => {
    const { services, store } = await renderSeminar(entitledUser);
    await screen.findByText('Deniz Yilmaz');

    await store.flush();

    const storedText = [...services.storage.items.values()].join();
    expect(storedText).toContain('Labour law basics');
    expect(storedText).not.toContain('Yilmaz');
  });
});
