import { type ReactElement, type Ref, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

type Props = ViewProps & { ref?: Ref<View> };

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. FlashList 2.0.2 throws "index
 * out of bounds" if a layout event arrives after its item has left the data, so each event goes to
 * the handler of the cell's current item, and is dropped after the cell has unmounted.
 */
export const ListCell = ({ ref, style, onLayout, children }: Props): ReactElement => {
  const layoutHandler = useRef<Props["onLayout"]>(undefined);

  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => {
      layoutHandler.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      ref={ref}
      style={style}
      onLayout={(event) => layoutHandler.current?.(event)}
      cssInterop={false}
    >
      {children}
    </View>
  );
};
