import type { Language } from '@/src/domain';

/** Makes a key that is missing from, or extra in, any language a type error. Korean is the model. */
export function defineMessages<Messages>(
  messagesByLanguage: { ko: Messages } & Record<Exclude<Language, 'ko'>, NoInfer<Messages>>,
): Record<Language, Messages> {
  return messagesByLanguage;
}
