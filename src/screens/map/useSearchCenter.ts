import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Coordinates } from '../../platform/geolocation';
import { useServices } from '../../platform/ServicesProvider';
import {
  findPostcodeLocation,
  POSTCODE_LENGTH,
  type PostcodeLocation,
} from '../../services/geo/postcodes';

type CenterProblem =
  | 'incompletePostcode'
  | 'unknownPostcode'
  | 'permissionDenied'
  | 'positionUnavailable';

export interface SearchCenter {
  /** The phone's position or the postcode's location, whichever was chosen last. */
  coordinates: Coordinates | null;
  postcode: string;
  postcodeLocation: PostcodeLocation | null;
  isLocating: boolean;
  problem: CenterProblem | null;
  changePostcode: (text: string) => void;
  submitPostcode: () => void;
  locatePhone: () => Promise<void>;
}

export function useSearchCenter(): SearchCenter {
  const { geolocation, permissions } = useServices();
  const [postcode, setPostcode] = useState('');
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState<CenterProblem | null>(null);
  // Lets typing supersede a position lookup that is still running.
  const latestRequestId = useRef(0);
  const postcodeLocation = useMemo(
    () => (postcode === '' ? null : findPostcodeLocation(postcode)),
    [postcode],
  );

  function changePostcode(text: string) {
    // A pasted postcode often comes as "D-50667" or "50667 Köln".
    const digits = text.replace(/\D/g, '').slice(0, POSTCODE_LENGTH);
    const isUnknown =
      digits.length === POSTCODE_LENGTH && !findPostcodeLocation(digits);
    latestRequestId.current += 1;
    setPostcode(digits);
    setPosition(null);
    setIsLocating(false);
    setProblem(isUnknown ? 'unknownPostcode' : null);
  }

  function submitPostcode() {
    if (postcode !== '' && postcode.length < POSTCODE_LENGTH) {
      setProblem('incompletePostcode');
    }
  }

  async function locatePhone() {
    const requestId = ++latestRequestId.current;
    setIsLocating(true);
    setProblem(null);

    const isAllowed = (await permissions.request('location')) === 'granted';
    const coordinates = isAllowed
      ? await geolocation.getCurrentPosition()
      : null;
    if (requestId !== latestRequestId.current) {
      return;
    }

    setIsLocating(false);
    if (coordinates) {
      setPostcode('');
      setPosition(coordinates);
    } else {
      setProblem(isAllowed ? 'positionUnavailable' : 'permissionDenied');
    }
  }

  const locateIfAllowed = useEffectEvent(async () => {
    if ((await permissions.check('location')) === 'granted') {
      await locatePhone();
    }
  });
  // Continues the search when the user returns from the system settings.
  useEffect(() => {
    if (problem !== 'permissionDenied') {
      return;
    }
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && locateIfAllowed(),
    );
    return () => subscription.remove();
  }, [problem]);

  return {
    coordinates: position ?? postcodeLocation,
    postcode,
    postcodeLocation,
    isLocating,
    problem,
    changePostcode,
    submitPostcode,
    locatePhone,
  };
}
