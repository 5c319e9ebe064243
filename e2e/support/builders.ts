import { randomUUID } from 'node:crypto';
import { expect, type APIRequestContext } from '@playwright/test';
import moment from 'moment-timezone';

import { insertRow, type RunSql } from './database';
import { apiUrl } from './environment';

export const PASSWORD = 'correct-horse-42';

export type Fields = Record<string, unknown>;

/** Registers a verified account. `overrides` are fields of POST /auth/register. */
export async function createAccount(
  sql: RunSql,
  request: APIRequestContext,
  overrides: Fields = {},
) {
  const registration = {
    email: `member-${randomUUID().slice(0, 8)}@example.org`,
    password: PASSWORD,
    firstName: 'Miriam',
    lastName: 'Albrecht',
    employer: 'Rheintal Logistik GmbH',
    companyPostcode: '50667',
    role: 'worksCouncil',
    termsAccepted: true,
    ...overrides,
  };
  const response = await request.post(`${apiUrl}/auth/register`, {
    data: registration,
  });
  await expect(response).toBeOK();
  const [{ id }] = await sql(
    'UPDATE user_account SET email_verified_at = now() WHERE email = $1 RETURNING id',
    [registration.email],
  );
  const { accessToken } = await response.json();
  return { ...registration, id, accessToken };
}

/** Inserts a two-day seminar with the content and speakers of the demo seminar BR-1042. */
export async function createSeminar(
  sql: RunSql,
  {
    city = 'Cologne',
    startsInDays = 60,
    ...overrides
  }: { city?: string; startsInDays?: number } & Fields = {},
) {
  const [template] = await sql("SELECT * FROM seminar WHERE code = 'BR-1042'");
  const [hotel] = await sql(
    'SELECT hotel.* FROM hotel JOIN venue ON venue.id = hotel.venue_id WHERE city = $1 ORDER BY hotel.name',
    [city],
  );
  // No test deletes a seminar, so the row count gives a unique code.
  const [{ count }] = await sql('SELECT count(*)::int FROM seminar');
  const isOnline = overrides.format === 'online';
  const start = moment
    .tz('09:00', 'HH:mm', 'Europe/Berlin')
    .add(startsInDays, 'days');
  const seminar = {
    code: `WS-${10_000 + count}`,
    title: 'Works council practice workshop',
    topicId: template.topic_id,
    format: 'inPerson',
    contentText: template.content_text,
    agendaText: template.agenda_text,
    hotelId: isOnline ? null : hotel.id,
    onlineLink: isOnline ? 'https://meet.example.org/workshop' : null,
    startAt: start.toDate(),
    endAt: start.clone().add(1, 'day').hour(16).toDate(),
    capacity: 18,
    priceCents: 129_000,
    ...overrides,
  };
  const id = await insertRow(sql, 'seminar', seminar);
  await sql(
    'INSERT INTO seminar_speaker (seminar_id, speaker_id) SELECT $1, speaker_id FROM seminar_speaker WHERE seminar_id = $2',
    [id, template.id],
  );
  return { ...seminar, id, hotel: isOnline ? null : hotel };
}

/** Inserts a booking as the back office would, in any status. */
export async function createBooking(
  sql: RunSql,
  {
    account,
    seminar,
    ...overrides
  }: { account: { id: string }; seminar: { id: string } } & Fields,
) {
  const booking = {
    userId: account.id,
    seminarId: seminar.id,
    status: 'reserved',
    needsHotel: false,
    arrivePrevDay: false,
    ...overrides,
  };
  return { ...booking, id: await insertRow(sql, 'booking', booking) };
}
