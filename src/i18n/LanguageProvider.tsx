import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import type { Language } from '@/src/domain';
import { createTranslator, type Translator } from './translator';

const TranslatorContext = createContext(createTranslator('ko'));

export function LanguageProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>): ReactNode {
  const translator = useMemo(() => createTranslator(language), [language]);
  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}

export function useTranslator(): Translator {
  return use(TranslatorContext);
}
