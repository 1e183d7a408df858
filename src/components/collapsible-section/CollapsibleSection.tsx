import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { bindSummaryParts } from "../../units";
import { Icon } from "../icon/Icon";
import { Pressable } from "../pressable/Pressable";
import { Text } from "../text/Text";

const EXPANDED_CLASSES = { form: "gap-3 border-b pb-3", list: "" } as const;

type Props = {
  title: string;
  /** What the collapsed section holds. */
  summary: string;
  /** Keeps the section expanded. */
  hasError?: boolean;
  isInitiallyExpanded?: boolean;
  /** `list` is for hairline rows, which bring their own spacing and last border. */
  variant?: keyof typeof EXPANDED_CLASSES;
  children: ReactNode;
};

/** An optional group of fields or rows. */
export const CollapsibleSection = ({
  title,
  summary,
  hasError = false,
  isInitiallyExpanded = false,
  variant = "form",
  children,
}: Props): ReactElement => {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <View className={`border-border ${isExpanded ? EXPANDED_CLASSES[variant] : "border-b"}`}>
      <Pressable
        role="button"
        aria-label={isExpanded ? title : `${title}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2 py-1.5 active:bg-accent/20"
      >
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" tone="accent" className="shrink">
            {title}
          </Text>
          {!isExpanded && (
            <Text variant="caption" tone="muted" className="shrink">
              {bindSummaryParts(summary)}
            </Text>
          )}
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" />
      </Pressable>
      {isExpanded && children}
    </View>
  );
};
