import { api } from './api';
import type { Schemas } from './types';

export type WeatherDay = Schemas['WeatherDay'];
export type Media = Schemas['MediaPublic'];

/** Each query takes a seminar id. */
export const attendanceApi = api.injectEndpoints({
  endpoints: build => ({
    getWeather: build.query<WeatherDay[], string>({
      query: seminarId => ({ url: `/seminars/${seminarId}/weather` }),
      providesTags: ['Weather'],
    }),
    // Other people's data: never stored, and dropped as soon as it leaves the screen.
    getParticipants: build.query<Schemas['Participant'][], string>({
      query: seminarId => ({ url: `/seminars/${seminarId}/participants` }),
      providesTags: ['Participants'],
      keepUnusedDataFor: 0,
    }),
    // The URLs expire after an hour or two. A refetch renews them.
    getMedia: build.query<Media[], string>({
      query: seminarId => ({ url: `/seminars/${seminarId}/media` }),
      providesTags: ['AccountCache', 'Media'],
    }),
  }),
});

export const { useGetWeatherQuery, useGetParticipantsQuery, useGetMediaQuery } =
  attendanceApi;
