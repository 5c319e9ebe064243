import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '../../platform/ServicesProvider';
import { useAppDispatch } from '../../redux/hooks';
import { selectSeminarIdByCode } from '../../redux/slices/seminar-summaries-slice';
import { selectWatchedSeminars } from '../../redux/slices/watchlist-slice';
import type { AppThunk } from '../../redux/types';
import { catalogueApi } from '../../services/api/catalogue-api';
import { getErrorText } from '../../services/api/error-text';
import { FETCH_ONCE } from '../../services/api/request-options';
import { extractSeminarCode } from '../../services/catalogue/seminar-code';

/** Needs no request for a seminar that is stored on the phone. Rejects with an `ApiError`. */
function findSeminarId(code: string): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const storedId =
      selectSeminarIdByCode(getState(), code) ??
      selectWatchedSeminars(getState()).find(seminar => seminar.code === code)
        ?.id;
    if (storedId) {
      return storedId;
    }
    const request = catalogueApi.endpoints.getSeminarByCode.initiate(
      code,
      FETCH_ONCE,
    );
    return (await dispatch(request).unwrap()).id;
  };
}

/** Opens the seminar that a text names. `invalidTextError` is the error for any other text. */
export function useSeminarLookup(invalidTextError: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { apiBaseUrl } = useServices().configuration;
  const [error, setError] = useState<string>();
  const [isLoading, setIsLoading] = useState(false);
  // The camera can report two codes before the next render.
  const isRunning = useRef(false);

  async function openSeminar(text: string) {
    if (isRunning.current || !navigation.isFocused()) {
      return;
    }
    const code = extractSeminarCode(text, apiBaseUrl);
    setError(code ? undefined : invalidTextError);
    if (!code) {
      return;
    }
    isRunning.current = true;
    setIsLoading(true);
    try {
      const seminarId = await dispatch(findSeminarId(code));
      if (navigation.isFocused()) {
        Keyboard.dismiss();
        navigation.navigate('SeminarDetail', { seminarId });
      }
    } catch (lookupError) {
      setError(getErrorText(lookupError, t));
    } finally {
      isRunning.current = false;
      setIsLoading(false);
    }
  }

  return {
    error,
    isLoading,
    openSeminar,
    clearError: useCallback(() => setError(undefined), []),
  };
}
