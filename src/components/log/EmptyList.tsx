import type { ComponentProps, ReactElement } from "react";
import { ScrollView } from "react-native";

import { EmptyView } from "../empty-view/EmptyView";

/** An `EmptyView` in place of a list. It scrolls, since a screen that holds a list does not. */
export const EmptyList = (props: ComponentProps<typeof EmptyView>): ReactElement => (
  <ScrollView contentContainerClassName="grow">
    <EmptyView {...props} />
  </ScrollView>
);
