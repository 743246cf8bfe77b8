import { I18n } from 'i18n-js';
import { LANGUAGES, type Language } from '@/src/domain';
import * as topics from './messages';

type Topics = typeof topics;
type Messages = { [Topic in keyof Topics]: Topics[Topic]['ko'] };
type LeafPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${LeafPath<Tree[Key]>}`;
}[keyof Tree & string];

/** A topic and the path within it, such as `stage.name.FEAR`. */
export type MessageKey = LeafPath<Messages>;

export interface Translator {
  language: Language;
  translate(key: MessageKey, params?: Record<string, string | number>): string;
}

const i18n = new I18n();
for (const [topicName, topic] of Object.entries(topics)) {
  for (const language of LANGUAGES) i18n.store({ [language]: { [topicName]: topic[language] } });
}

export function createTranslator(language: Language): Translator {
  return { language, translate: (key, params) => i18n.t(key, { ...params, locale: language }) };
}
