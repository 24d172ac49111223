import {Portal, PortalProvider} from '@gorhom/portal';
import type {ReactElement} from 'react';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

class BottomSheetModal extends libraryMock.BottomSheetModal {
  render(): ReactElement {
    return <Portal>{super.render()}</Portal>;
  }
}

/** The library's own mock, with a modal that renders outside of its screen as the real one does. */
export const bottomSheetMock = {
  ...libraryMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
