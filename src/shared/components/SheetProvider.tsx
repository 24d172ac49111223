import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import {View} from 'react-native';
import {styles} from '../styles/Sheet.styles';

const SetOpenSheetCountContext = createContext<
  Dispatch<SetStateAction<number>>
>(() => undefined);

/** Counts the calling component as an open sheet while it is mounted. */
export function useOpenSheetRegistration(): void {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);

  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);
}

/** Renders sheets above `children`, which it hides from screen readers: Android has no modal view. */
export function SheetProvider({children}: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        {/* A flattened view would be created when a sheet opens, which moves the native screens. */}
        <View
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}
