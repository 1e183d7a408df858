import { type ComponentRef, type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { type ChargeLimits, TEST_PROCEDURES } from "../../../validation";
import { MeasureOrImportSection } from "../measure-charges/MeasureOrImportSection";
import { EditablePhotoSection } from "../shared/EditablePhotoSection";
import type { ChargeEditorProps } from "./chargeEditorProps";
import { ChargeHeader } from "./ChargeHeader";
import { ImpactSection } from "./ImpactSection";
import { PressureSection } from "./PressureSection";
import { VelocitySection } from "./VelocitySection";

/** Space between the keyboard and the focused field, for the footer. */
const KEYBOARD_CLEARANCE = 90;

type Props = ChargeEditorProps & {
  limits: ChargeLimits;

  /** Follows the photos. */
  children?: ReactNode;
};

/**
 * The content of a `Screen` that does not scroll. The header stays in view, so that the weight of
 * the charge is never out of sight. Every change is stored at once.
 */
export const ChargeEditor = ({ limits, children, ...editorProps }: Props): ReactElement => {
  const { test, charges, charge } = editorProps;
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  // A new scale or aim point invalidates the viewport and the undo history of the impacts.
  const alignmentKey = JSON.stringify(charges.map(({ photoAlignment }) => photoAlignment));
  const { hasSharedTarget } = TEST_PROCEDURES[test.type];

  // A key would also reset the position, but it would close the keyboard.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [charge.id]);

  return (
    <View className="flex-1 gap-1">
      <ChargeHeader {...editorProps} limits={limits} />
      <View className="-mx-4 flex-1">
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
        >
          <View className="gap-3 px-4 pb-4">
            <VelocitySection {...editorProps} />
            <ImpactSection key={alignmentKey} {...editorProps} />
            <PressureSection charge={charge} />
            <MeasureOrImportSection test={test} charges={charges} chargeIndex={charge.index} />
            <EditablePhotoSection {...editorProps} charge={hasSharedTarget ? undefined : charge} />
            {children}
          </View>
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
};
