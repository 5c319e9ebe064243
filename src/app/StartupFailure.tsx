import { Translation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { ErrorState } from '../components/states/ErrorState';
import { getPreferredLanguage } from '../i18n/language';
import type { DeviceLocale } from '../platform/locale';
import { UiProviders } from './UiProviders';

interface StartupFailureProps {
  locale: DeviceLocale;
  onRetry: () => void;
}

/** Shown while the storage is unreadable. Starting empty instead would overwrite the user's data. */
export function StartupFailure({ locale, onRetry }: StartupFailureProps) {
  return (
    <UiProviders
      language={getPreferredLanguage(locale.getLanguageCodes())}
      appearance="system"
    >
      <Screen>
        <ScreenScrollView>
          <Translation>
            {t => (
              <ErrorState
                message={t('errors.storageUnreadable')}
                onRetry={onRetry}
              />
            )}
          </Translation>
        </ScreenScrollView>
      </Screen>
    </UiProviders>
  );
}
