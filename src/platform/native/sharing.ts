import { copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import { Share } from 'react-native';
import FileShare from 'react-native-share';

import type { Sharing } from '../sharing';
import {
  removeIfPresent,
  SHARED_FILES_DIRECTORY,
  toFilePath,
  toFileUri,
} from './file-system';

export const nativeSharing: Sharing = {
  async shareText({ title, message }) {
    // Android takes the mail subject from `title`, iOS from `subject`.
    await Share.share({ title, message }, { subject: title });
  },
  async shareFile(file, mimeType) {
    const sharedPath = `${SHARED_FILES_DIRECTORY}/${file.fileName}`;
    await mkdir(SHARED_FILES_DIRECTORY);
    await removeIfPresent(sharedPath);
    await copyFile(toFilePath(file.uri), sharedPath);
    await FileShare.open({
      url: toFileUri(sharedPath),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
