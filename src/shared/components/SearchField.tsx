import {LIMITS} from '@zuckerl/contracts';
import debounce from 'lodash.debounce';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  TextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useUnistyles} from 'react-native-unistyles';
import {styles} from '../styles/SearchField.styles';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const DEFAULT_DEBOUNCE_MS = 250;
/** With larger text, a descriptive placeholder would be cut off. */
const MAX_PLACEHOLDER_FONT_SCALE = 1.2;

interface SearchFieldProps {
  placeholder: string;
  initialQuery?: string;
  /** Receives the trimmed text after a pause in typing. Its identity must be stable. */
  onSearch: (query: string) => void;
  debounceMs?: number;
  style?: StyleProp<ViewStyle>;
}

/** Holds its own text, so that a keystroke re-renders nothing else. */
export function SearchField({
  placeholder,
  initialQuery = '',
  onSearch,
  debounceMs = DEFAULT_DEBOUNCE_MS,
  style,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {theme} = useUnistyles();
  const {fontScale} = useWindowDimensions();
  const [text, setText] = useState(initialQuery);
  const scheduleSearch = useMemo(
    () => debounce(onSearch, debounceMs),
    [debounceMs, onSearch],
  );

  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(newText.trim());
    if (newText === '') {
      scheduleSearch.flush();
    }
  }

  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={
          fontScale > MAX_PLACEHOLDER_FONT_SCALE
            ? t('common.search')
            : placeholder
        }
        placeholderTextColor={theme.colors.textSecondary}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => scheduleSearch.flush()}
        maxLength={LIMITS.searchQueryLength}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          size={36}
          color="textSecondary"
          background={null}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}
