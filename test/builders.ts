import type {
  Booking,
  Profile,
  Provider,
  SeminarDetail,
  SeminarPage,
  SeminarSummary,
  TokenPair,
} from '../src/services/api/types';

const HOUR_MS = 3_600_000;

let tokenCount = 0;

/** Returns an ISO time on the UTC day `dayCount` days from today. */
export function buildTime(dayCount: number, utcHour = 8): string {
  const midnight = new Date().setUTCHours(0, 0, 0, 0);
  return new Date(midnight + (24 * dayCount + utcHour) * HOUR_MS).toISOString();
}

/** Returns an `updatedAt` that grows with `version`. The builders default to version 1. */
export function buildUpdatedAt(version: number): string {
  return new Date(Date.UTC(2026, 0, 1, 0, 0, version)).toISOString();
}

export function buildSeminar(
  overrides: Partial<SeminarSummary> = {},
): SeminarSummary {
  return {
    id: 'seminar-1',
    code: 'BR-1042',
    title: 'Labour law basics',
    topicId: 'topic-1',
    topicName: 'Labour law',
    format: 'inPerson',
    state: 'open',
    startAt: buildTime(30),
    endAt: buildTime(32, 14),
    venueId: 'venue-1',
    city: 'Hamburg',
    hotelName: 'Hotel am Alsterkanal',
    capacity: 18,
    freePlaces: 12,
    priceCents: 169_000,
    updatedAt: buildUpdatedAt(1),
    ...overrides,
  };
}

export function buildSeminarDetail(
  overrides: Partial<SeminarDetail> = {},
): SeminarDetail {
  return {
    ...buildSeminar(),
    contentText: 'The rights and duties of a works council.',
    agendaText: 'Day 1: The employment contract',
    hotel: {
      id: 'hotel-1',
      name: 'Hotel am Alsterkanal',
      address: 'Kanalweg 12\n22297 Hamburg',
      phone: '+49 40 123456',
      website: 'https://hotel.example',
      nightlyRateCents: 14_900,
    },
    venue: {
      id: 'venue-1',
      city: 'Hamburg',
      postcode: '22297',
      lat: 53.55,
      lng: 9.99,
    },
    speakers: [
      {
        id: 'speaker-1',
        name: 'Dr. Eva Brandt',
        bio: 'Labour judge.',
        photoUrl: null,
      },
    ],
    alternativeSeminars: [],
    ...overrides,
  };
}

export function buildSeminarPage(
  items: SeminarSummary[],
  overrides: Partial<SeminarPage> = {},
): SeminarPage {
  return { items, nextCursor: null, totalCount: items.length, ...overrides };
}

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    status: 'reserved',
    seminar: buildSeminar(),
    hotelAddress: 'Kanalweg 12\n22297 Hamburg',
    onlineLink: null,
    waitlistPosition: null,
    needsHotel: true,
    arrivePrevDay: false,
    note: null,
    completedSteps: [],
    meetingDate: null,
    necessityReason: null,
    cancellationReason: null,
    statusBeforeCancellation: null,
    reservedAt: buildTime(-1),
    bookedAt: null,
    updatedAt: buildUpdatedAt(1),
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    email: 'anna@example.org',
    emailVerified: true,
    firstName: 'Anna',
    lastName: 'Berger',
    phone: null,
    employer: 'Beispiel Logistik GmbH',
    companyPostcode: '50667',
    role: 'worksCouncil',
    profileUnlocked: false,
    profileUnlockedAt: null,
    profileBio: null,
    hotelSmoking: false,
    hotelRoom: 'single',
    hotelNotes: null,
    pushToken: null,
    language: 'en',
    notifyStart: true,
    notifyWeather: true,
    notifyMedia: true,
    notifyBooking: true,
    termsAcceptedAt: buildTime(-100),
    createdAt: buildTime(-100),
    ...overrides,
  };
}

export function buildProvider(overrides: Partial<Provider> = {}): Provider {
  return {
    name: 'Beispiel Akademie GmbH',
    address: 'Lehrweg 1, 50667 Köln',
    email: 'info@akademie.example',
    phone: '+49 221 123456',
    termsUrl: 'https://akademie.example/terms',
    privacyUrl: 'https://akademie.example/privacy',
    imprintUrl: 'https://akademie.example/imprint',
    cancellationTerms: {
      de: 'Kostenlos bis vier Wochen vor Beginn.',
      en: 'Free of charge until four weeks before the start.',
    },
    ...overrides,
  };
}

/** Returns unsigned tokens that differ on every call. */
export function buildTokens({
  userId = 'user-1',
  lifetimeSeconds = 900,
} = {}): TokenPair {
  tokenCount += 1;
  const claims = { sub: userId, exp: Date.now() / 1000 + lifetimeSeconds };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return {
    accessToken: `header.${payload}.${tokenCount}`,
    refreshToken: `refresh-${tokenCount}`,
  };
}
