import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useUnistyles} from 'react-native-unistyles';
import {useBackButton} from '../hooks/useBackButton';
import {useContentInsets} from '../hooks/useContentInsets';
import {styles} from '../styles/Sheet.styles';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const SLIDE_TIMING = {duration: 320, easing: Easing.out(Easing.cubic)};

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  children: ReactNode;
  /** The parent closes the sheet by no longer rendering it. */
  onClose: () => void;
}

function SheetBackdrop({
  style,
  ...backdropProps
}: BottomSheetBackdropProps): ReactElement {
  const {theme} = useUnistyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, {backgroundColor: theme.colors.scrim}]}
    />
  );
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({title, children, onClose}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {theme} = useUnistyles();
  const insets = useContentInsets();
  const modal = useRef<BottomSheetModal>(null);

  useEffect(() => modal.current?.present(), []);
  useBackButton(onClose);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      animationConfigs={SLIDE_TIMING}
      backdropComponent={SheetBackdrop}
      backgroundStyle={{
        borderRadius: theme.radii.sheet,
        backgroundColor: theme.colors.surface,
      }}
      handleIndicatorStyle={{
        width: 40,
        backgroundColor: theme.colors.borderControl,
      }}
      onDismiss={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={styles.content(insets.bottom)}>
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              background="background"
              onPress={onClose}
            />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
