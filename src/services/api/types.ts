import type { components, operations } from './generated/schema';

export type Schemas = components['schemas'];

export type Topic = Schemas['TopicPublic'];
export type Venue = Schemas['VenueListItem'];
export type Provider = Schemas['ProviderPublic'];
export type SeminarSummary = Schemas['SeminarSummary'];
export type SeminarDetail = Schemas['SeminarDetail'];
export type SeminarPage = Schemas['SeminarPage'];
export type SeminarSearch = Omit<
  NonNullable<operations['search_seminars']['parameters']['query']>,
  'cursor'
>;

export type Booking = Schemas['BookingPublic'];
export type BookingStatus = Schemas['BookingStatus'];

export type Credentials = Schemas['Credentials'];
export type Registration = Schemas['Registration'];
export type TokenPair = Schemas['TokenPair'];
export type Profile = Schemas['Profile'];
export type ProfileUpdate = Schemas['ProfileUpdate'];
export type Role = Schemas['Role'];
