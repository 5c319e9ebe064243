import type { StackParamList } from '../../navigation/routes';
import { DownloadError, type StoredFile } from '../../platform/files';
import type { AppThunk } from '../../redux/types';
import { type ApiError, isOfflineError } from '../api/api-error';
import { attendanceApi } from '../api/attendance-api';
import { FETCH_ONCE } from '../api/request-options';
import { getAuthorizationHeaders } from '../auth/session-thunks';

type PdfSource = StackParamList['PdfViewer']['source'];
type DocumentSource = Extract<PdfSource, { bookingId: string }>;
type FlipchartSource = Extract<PdfSource, { mediaId: string }>;

export type DocumentKind = DocumentSource['documentKind'];

export interface LoadedPdf {
  file: StoredFile;
  /** True for an earlier download of a document that may have changed since. */
  mayBeOutdated: boolean;
}

function createFileError(status: number | null): ApiError {
  if (status === null) {
    return { status, code: 'offline', fieldErrors: [] };
  }
  const isGone = [403, 404, 409].includes(status);
  return {
    status,
    code: isGone ? 'file_unavailable' : 'unexpected',
    fieldErrors: [],
  };
}

function rethrowAsApiError(error: unknown): never {
  throw error instanceof DownloadError ? createFileError(error.status) : error;
}

export function getFlipchartKey(mediaId: string): string {
  return `media-${mediaId}`;
}

/** A flipchart never changes, so a stored copy needs no request. A retry replaces a damaged one. */
function loadFlipchart(
  { seminarId, mediaId }: FlipchartSource,
  fileName: string,
  isRetry: boolean,
): AppThunk<Promise<LoadedPdf>> {
  return async (dispatch, _getState, { services: { files } }) => {
    const key = getFlipchartKey(mediaId);
    const storedFile = isRetry ? null : await files.find(key);
    if (storedFile) {
      return { file: storedFile, mayBeOutdated: false };
    }
    // The signed URL in the cached list may have expired.
    const mediaList = await dispatch(
      attendanceApi.endpoints.getMedia.initiate(seminarId, FETCH_ONCE),
    ).unwrap();
    const url = mediaList.find(({ id }) => id === mediaId)?.url;
    if (!url) {
      throw createFileError(404);
    }
    const file = await files
      .download({ url, key, fileName })
      .catch(rethrowAsApiError);
    return { file, mayBeOutdated: false };
  };
}

/** A document follows the booking and the profile, so a stored copy serves only offline. */
function loadDocument(
  { bookingId, documentKind }: DocumentSource,
  fileName: string,
): AppThunk<Promise<LoadedPdf>> {
  return async (dispatch, _getState, { services }) => {
    const { configuration, files } = services;
    const key = `${documentKind}-${bookingId}`;
    const url = `${configuration.apiBaseUrl}/bookings/${bookingId}/documents/${documentKind}`;
    try {
      const headers = await dispatch(getAuthorizationHeaders());
      const file = await files
        .download({ url, headers, key, fileName })
        .catch(rethrowAsApiError);
      return { file, mayBeOutdated: false };
    } catch (error) {
      const storedFile = isOfflineError(error) ? await files.find(key) : null;
      if (!storedFile) {
        throw error;
      }
      return { file: storedFile, mayBeOutdated: true };
    }
  };
}

/** Rejects with an error that `getErrorText` can word. */
export function loadPdf(
  source: PdfSource,
  fileName: string,
  isRetry: boolean,
): AppThunk<Promise<LoadedPdf>> {
  return 'mediaId' in source
    ? loadFlipchart(source, fileName, isRetry)
    : loadDocument(source, fileName);
}
