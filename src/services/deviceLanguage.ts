import { getLocales } from 'expo-localization';
import { LANGUAGES, type Language } from '@/src/domain';

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first of the device's preferred languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isSupportedLanguage) ?? 'en';
}
