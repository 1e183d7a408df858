import { type ReactElement, useEffect, useEffectEvent } from "react";
import { View } from "react-native";

import { useAppNavigation } from "../../../../hooks";
import type { ImportedReadings } from "../../../../types/routes/velocityStrings";

type Props = { imported: ImportedReadings; returnsToEditor: boolean };

/** Leaves the import for the editor, which is the preview of a string. */
export const EditorRedirect = ({ imported, returnsToEditor }: Props): ReactElement => {
  const navigation = useAppNavigation();
  const openEditor = useEffectEvent(() => {
    if (returnsToEditor) navigation.popTo("VelocityStringEditor", { imported }, { merge: true });
    else navigation.replace("VelocityStringEditor", { imported });
  });
  useEffect(() => openEditor(), []);

  return <View className="flex-1 bg-background" />;
};
