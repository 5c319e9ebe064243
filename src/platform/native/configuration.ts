import Config from 'react-native-config';

import { version } from '../../../app.json';
import type { Configuration } from '../configuration';

export function readConfiguration(): Configuration {
  const apiBaseUrl = (Config.API_BASE_URL ?? '').trim().replace(/\/+$/, '');
  const allowedUrl = __DEV__ ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (!allowedUrl.test(apiBaseUrl)) {
    throw new Error(
      `API_BASE_URL in .env must be an https URL (or http in a debug build), got "${apiBaseUrl}"`,
    );
  }
  return { apiBaseUrl, appVersion: version };
}
