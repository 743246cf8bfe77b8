import { useRef, type ComponentRef, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { MAX_SEARCH_QUERY_LENGTH } from '@/src/api/wire';
import { Icon, IconButton, Row } from '@/src/components';
import { useTranslator } from '@/src/i18n';
import { MIN_TOUCH_SIZE, TEXT_STYLES, useColors } from '@/src/theme';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: MIN_TOUCH_SIZE,
  fontSize: TEXT_STYLES.section.fontSize,
};

interface SearchFieldProps {
  hasText: boolean;
  onChangeText(text: string): void;
}

/** The input is uncontrolled: writing its value back would interrupt Hangul composition. */
export function SearchField({ hasText, onChangeText }: SearchFieldProps): ReactNode {
  const { translate } = useTranslator();
  const colors = useColors();
  const input = useRef<ComponentRef<typeof TextInput>>(null);

  function clearText(): void {
    input.current?.clear();
    input.current?.focus();
    onChangeText('');
  }

  return (
    <Row
      flex={1}
      gap="sm"
      marginRight="md"
      paddingLeft="md"
      borderRadius="field"
      backgroundColor="raised"
    >
      <Icon name="search-outline" size={20} color="secondaryText" />
      <TextInput
        ref={input}
        aria-label={translate('search.fieldLabel')}
        placeholder={translate('search.fieldLabel')}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        onChangeText={onChangeText}
        style={[INPUT_STYLE, { color: colors.text }]}
      />
      {hasText && (
        <IconButton
          icon="close-circle"
          iconColor="outline"
          label={translate('search.clearField')}
          onPress={clearText}
        />
      )}
    </Row>
  );
}
