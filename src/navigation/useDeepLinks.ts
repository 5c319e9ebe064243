import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useToast } from '../components/states/Toast';
import { useServices } from '../platform/ServicesProvider';
import { extractSeminarCode } from '../services/catalogue/seminar-code';

// A store lasts for one launch of the UI. The navigation also remounts after a
// crash, and on Android one process can serve several launches.
const launchedStores = new WeakSet<object>();

/** Opens the seminar of the link that launched the app, and of each link received later. */
export function useDeepLinks(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const showToast = useToast();
  const { deepLinks, configuration } = useServices();

  const openLink = useEffectEvent((url: string) => {
    const code = extractSeminarCode(url, configuration.apiBaseUrl);
    if (!code) {
      showToast({ message: t('scanner.invalidLink') });
      return;
    }
    const topParams = navigation.getState()?.routes.at(-1)?.params;
    const isOpen = topParams && 'code' in topParams && topParams.code === code;
    if (!isOpen) {
      // `navigate` would reuse another seminar's open screen, with its state.
      navigation.dispatch(StackActions.push('SeminarDetail', { code }));
    }
  });

  useEffect(() => {
    if (!launchedStores.has(store)) {
      launchedStores.add(store);
      deepLinks.getInitialUrl().then(url => url && openLink(url));
    }
    return deepLinks.subscribe(url => openLink(url));
  }, [deepLinks, store]);
}
