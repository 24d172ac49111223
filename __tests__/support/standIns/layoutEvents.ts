import type {Component} from 'react';
import {ScrollView, View, type ViewProps} from 'react-native';

function emitLayoutOnMount(
  mockedComponent: {prototype: Component<ViewProps>},
  height: number,
): void {
  mockedComponent.prototype.componentDidMount = function (
    this: Component<ViewProps>,
  ) {
    const event = {
      nativeEvent: {layout: {x: 0, y: 0, width: 390, height}},
      persist: () => undefined,
    };
    this.props.onLayout?.(
      event as Parameters<NonNullable<ViewProps['onLayout']>>[0],
    );
  };
}

/** Jest has no layout engine, and LegendList renders rows only after `layout` events. */
export function simulateLayoutEvents(): void {
  emitLayoutOnMount(View, 100);
  emitLayoutOnMount(ScrollView, 844);
}
