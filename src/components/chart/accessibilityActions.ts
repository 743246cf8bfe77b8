import type { ViewProps } from 'react-native';
import type { MessageKey, Translator } from '@/src/i18n';

type ActionName<Key = MessageKey> = Key extends `chart.action.${infer Name}` ? Name : never;
export type ActionHandlers = Partial<Record<ActionName, () => void>>;

/** Returns the props that offer `handlers` to a screen reader in place of gestures. */
export function createActionProps(
  handlers: ActionHandlers,
  { translate }: Translator,
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const names = Object.keys(handlers) as ActionName[];
  return {
    accessibilityActions: names.map((name) => ({ name, label: translate(`chart.action.${name}`) })),
    onAccessibilityAction: ({ nativeEvent }) => handlers[nativeEvent.actionName as ActionName]?.(),
  };
}
