import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type RefObject} from 'react';
import {Keyboard} from 'react-native';

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => Promise<void>;
}

/** Keeps a `BottomSheetModal` presented for as long as the calling component is mounted. */
export function useSheetPresentation(
  onClose: () => unknown,
): SheetPresentation {
  const modalRef = useRef<BottomSheetModal>(null);
  const [dismissalCount, setDismissalCount] = useState(0);

  useEffect(() => {
    // The library ignores a keyboard that opened before the modal mounted.
    Keyboard.dismiss();
    modalRef.current?.present();
  }, [dismissalCount]);

  // Left to the library, an unmounted modal stays in its portal if it had not started to open,
  // or if the keyboard interrupts its closing animation.
  useEffect(() => {
    const modal = modalRef.current;
    return () => {
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  async function handleDismiss(): Promise<void> {
    // The library also reports the end of an unmounted modal, when the next one may be open.
    if (modalRef.current) {
      await onClose();
      setDismissalCount(count => count + 1);
    }
  }

  return {modalRef, handleDismiss};
}
