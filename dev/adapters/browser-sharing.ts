import type { Sharing } from '../../src/platform/sharing';
import { createElement, saveToDownloads, showSystemBanner } from './system-ui';

export const browserSharing: Sharing = {
  shareText: async ({ message }) =>
    showSystemBanner({
      source: 'Share sheet',
      content: createElement('p', {}, message),
    }),
  shareFile: async file => saveToDownloads(file.uri, file.fileName),
};
