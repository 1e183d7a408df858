import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../icon/Icon";
import { Notice } from "../notice/Notice";
import { Text } from "../text/Text";

export type FieldFrameProps = {
  label: string;
  isLabelHidden?: boolean;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string;
};

type Props = FieldFrameProps & { isFocused?: boolean; children: ReactNode };

const getBorderClass = (hasError: boolean, isFocused: boolean): string => {
  if (hasError) return "border-danger";
  return isFocused ? "border-accent" : "border-border";
};

/** The label, border, prompt and message that every kind of field shares. */
export const FieldFrame = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  isFocused = false,
  children,
}: Props): ReactElement => (
  <View className="gap-1">
    {!isLabelHidden && (
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
    )}
    <View
      className={`min-h-12 flex-row border-2 bg-surface pl-1.5 ${getBorderClass(error !== undefined, isFocused)}`}
    >
      {!isLabelHidden && (
        <View className="h-11 justify-center">
          <Icon icon={ChevronRight} size={16} />
        </View>
      )}
      {children}
    </View>
    {error !== undefined && <Notice tone="danger" message={error} />}
    {error === undefined && hint !== undefined && (
      <Text variant="caption" tone="muted">
        {hint}
      </Text>
    )}
  </View>
);
