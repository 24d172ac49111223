import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useUnistyles} from 'react-native-unistyles';
import {useBackButton} from '../hooks/useBackButton';
import {useContentInsets} from '../hooks/useContentInsets';
import {useSheetPresentation} from '../hooks/useSheetPresentation';
import {styles} from '../styles/Sheet.styles';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useOpenSheetRegistration} from './SheetProvider';
import {SheetScrollView} from './SheetScrollView';

const SLIDE_TIMING = {duration: 320, easing: Easing.out(Easing.cubic)};
const HANDLE_STYLE = {height: 24};

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  children: ReactNode;
  /** Stands between the title and the close button. */
  headerAccessory?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls to the top when this changes to a positive number. */
  scrollResetKey?: number;
  /**
   * The parent closes the sheet by no longer rendering it. To ask the user first, it returns a
   * promise: a swiped-away sheet that is still rendered when that resolves opens again.
   */
  onClose: () => unknown;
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
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, {backgroundColor: theme.colors.scrim}]}
    />
  );
}

/** VoiceOver ignores the siblings of a modal view, so this wraps the sheet with its backdrop. */
function SheetContainer({children}: PropsWithChildren): ReactElement {
  return (
    <View
      accessibilityViewIsModal
      pointerEvents="box-none"
      style={styles.container}>
      {children}
    </View>
  );
}

function PresentedSheet({
  title,
  children,
  headerAccessory,
  footer,
  scrollResetKey,
  onClose,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {theme} = useUnistyles();
  const insets = useContentInsets();
  const {modalRef, handleDismiss} = useSheetPresentation(onClose);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  useOpenSheetRegistration();
  useBackButton(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      // The library's own sizing measures only the scrolling content, and its footer covers that.
      enableDynamicSizing={false}
      snapPoints={[
        Math.ceil(HANDLE_STYLE.height + contentHeight + footerHeight),
      ]}
      topInset={insets.top}
      stackBehavior="push"
      // An edge-to-edge window is not resized for the keyboard, so the sheet has to move itself.
      android_keyboardInputMode="adjustPan"
      keyboardBlurBehavior="restore"
      animationConfigs={SLIDE_TIMING}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundStyle={{
        borderRadius: theme.radii.sheet,
        backgroundColor: theme.colors.surface,
      }}
      handleStyle={HANDLE_STYLE}
      handleIndicatorStyle={{
        width: 40,
        backgroundColor: theme.colors.borderControl,
      }}
      onDismiss={handleDismiss}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.dialog}>
        <SheetScrollView
          scrollResetKey={scrollResetKey}
          onContentHeightChange={setContentHeight}>
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            {headerAccessory}
            <IconButton
              icon="close"
              label={t('common.close')}
              background="background"
              onPress={onClose}
            />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </SheetScrollView>
        <View
          onLayout={({nativeEvent}) =>
            setFooterHeight(nativeEvent.layout.height)
          }
          style={styles.footer(Boolean(footer), insets.bottom)}>
          {footer}
        </View>
      </View>
    </BottomSheetModal>
  );
}

/** A bottom sheet that is open for as long as it is rendered and its screen is focused. */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}
