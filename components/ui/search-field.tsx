import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { TextBox } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import { TEXT_LENGTHS } from '@/server/src/shared/limits';

const SEARCH_DEBOUNCE_MS = 250;

type SearchFieldProps = {
  placeholder: string;
  onSearch: (searchText: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
};

/** Holds its own text and reports it after a pause, so that a keystroke re-renders no list. */
export function SearchField({ placeholder, onSearch, onFocusChange }: SearchFieldProps) {
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => reportSearch(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => onFocusChange?.(false)}
      maxLength={TEXT_LENGTHS.searchText.max}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.input}
      boxStyle={[styles.box, { borderColor: colors.border }]}
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        text !== '' && (
          <Touchable
            aria-label="Clear search"
            onPress={() => setText('')}
            style={styles.clearButton}
          >
            <Icon name="close-circle" color="textSecondary" />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: MIN_TOUCH_SIZE, paddingRight: 0, borderRadius: RADII.pill },
  input: { fontSize: TEXT_STYLES.body.fontSize },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginVertical: -1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
