import {
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  TextInput,
  View,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import {useUnistyles} from 'react-native-unistyles';
import {useServices} from '../services/appServices';
import {styles} from '../styles/TextField.styles';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {IsInSheetContext} from './Sheet';

// Plain styles, because Unistyles does not reach into the sheet library's input.
const INPUT_STYLE: TextStyle = {
  minWidth: 0,
  minHeight: 48,
  flex: 1,
  padding: 0,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: 'solid',
};
const MULTILINE_STYLE: TextStyle = {
  minHeight: 84,
  maxHeight: 160,
  paddingVertical: 12,
  textAlignVertical: 'top',
};

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  labelVariant?: 'label' | 'cardTitle';
  isOptional?: boolean;
  errorMessage?: string;
  /** Stands at the right of the label. */
  labelAccessory?: ReactNode;
  /** Stands inside the field, at its right edge. */
  inputAccessory?: ReactNode;
  /** Not available inside a sheet. */
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelVariant = 'label',
  isOptional = false,
  errorMessage,
  labelAccessory,
  inputAccessory,
  ref,
  onFocus,
  onBlur,
  ...textInputProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useUnistyles().theme;
  const {SheetTextInput} = useServices();
  const isInSheet = useContext(IsInSheetContext);
  const [initialValue] = useState(textInputProps.value);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'borderControl';

  const inputProps: TextInputProps = {
    'aria-label': label,
    accessibilityHint: errorMessage,
    placeholderTextColor: colors.textSecondary,
    maxFontSizeMultiplier: 2,
    style: {
      ...INPUT_STYLE,
      ...(textInputProps.multiline && MULTILINE_STYLE),
      color: colors.textPrimary,
    },
    onFocus(event) {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
    ...textInputProps,
  };

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant={labelVariant}>
          {label}
          {isOptional && (
            <AppText
              variant="caption"
              color="textSecondary">{` ${t('common.optional')}`}</AppText>
          )}
        </AppText>
        {labelAccessory}
      </View>
      <View
        style={styles.box(
          errorMessage ? 'danger' : validBorderColor,
          errorMessage || isFocused ? 2 : 1,
        )}>
        {isInSheet ? (
          // Uncontrolled: the sheet's portal delivers `value` one commit late, which moves the cursor.
          <SheetTextInput
            {...inputProps}
            value={undefined}
            defaultValue={initialValue}
          />
        ) : (
          <TextInput ref={ref} {...inputProps} />
        )}
        {inputAccessory}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
