import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getPreferredLanguage, type Language } from '../../i18n/language';
import type { DeviceLocale } from '../../platform/locale';
import type { Appearance } from '../../themes/theme';

export type LanguageSetting = Language | 'system';

interface SettingsState {
  language: LanguageSetting;
  appearance: Appearance;
}

const initialState: SettingsState = {
  language: 'system',
  appearance: 'system',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<LanguageSetting>) {
      state.language = payload;
    },
    appearanceChosen(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
  },
  selectors: {
    selectLanguageSetting: state => state.language,
    /** The language to display: the chosen one, or else the phone's. */
    selectLanguage: (state, locale: DeviceLocale): Language =>
      state.language === 'system'
        ? getPreferredLanguage(locale.getLanguageCodes())
        : state.language,
    selectAppearance: state => state.appearance,
  },
});

export const { languageChosen, appearanceChosen } = settingsSlice.actions;
export const { selectLanguageSetting, selectLanguage, selectAppearance } =
  settingsSlice.selectors;
