import type {ReactElement} from 'react';

// The library's types rely on the implicit `children` prop that React's types no longer have.
declare module 'react-native-swipe-list-view' {
  interface IPropsSwipeRow<T> {
    item: T;
    children: [background: ReactElement, foreground: ReactElement];
  }
}
