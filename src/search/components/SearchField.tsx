import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/search/searchBeaches';
import { getSearchIndex } from '@/search/searchIndex';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { MIN_TARGET_SIZE, radius, spacing, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

type SearchFieldProps = { query: string; onChangeQuery: (query: string) => void };

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactNode {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    // Builds the index while the keyboard slides in, so that the first results do not wait for it.
    getSearchIndex();
  }

  function clearQuery(): void {
    onChangeQuery('');
    inputRef.current?.focus();
  }

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.card, borderColor: isFocused ? colors.accent : colors.noFit },
      ]}
    >
      <Icon symbol={icons.search} size={22} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search beaches"
        placeholder="Beach or town"
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.fit}
        style={[styles.input, { color: colors.text }]}
        onChangeText={onChangeQuery}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
      />
      {query !== '' && (
        <Touchable aria-label="Clear search" style={styles.clearButton} onPress={clearQuery}>
          <Icon symbol={icons.close} size={18} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.sm,
    fontSize: 17,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
