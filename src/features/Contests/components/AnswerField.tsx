import {LIMITS} from '@zuckerl/contracts';
import {useEffect, useRef, type ReactElement, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView, TextInput} from 'react-native';
import {TextField, type TextFieldProps} from '@/shared/components/TextField';
import {useContentInsets} from '@/shared/hooks/useContentInsets';
import {useIsKeyboardVisible} from '@/shared/hooks/useIsKeyboardVisible';

/** The sticky footer without its bottom inset, and room for the field's error message. */
const FOOTER_CLEARANCE = 100;

interface AnswerFieldProps extends Pick<
  TextFieldProps,
  'label' | 'value' | 'onChangeText' | 'errorMessage'
> {
  scrollViewRef: RefObject<ScrollView | null>;
}

/** Scrolls itself above the keyboard and the sticky footer that sits on it. */
export function AnswerField({
  scrollViewRef,
  ...fieldProps
}: AnswerFieldProps): ReactElement {
  const {t} = useTranslation();
  const input = useRef<TextInput>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const keyboardOffset = useContentInsets().bottom + FOOTER_CLEARANCE;

  useEffect(() => {
    if (isKeyboardVisible && input.current?.isFocused()) {
      scrollViewRef.current?.scrollResponderScrollNativeHandleToKeyboard(
        input.current,
        keyboardOffset,
        true,
      );
    }
  }, [isKeyboardVisible, keyboardOffset, scrollViewRef]);

  return (
    <TextField
      {...fieldProps}
      ref={input}
      labelVariant="cardTitle"
      placeholder={t('contests.ownAnswer')}
      maxLength={LIMITS.contestAnswerLength}
      enterKeyHint="done"
    />
  );
}
