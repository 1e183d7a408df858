import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Icon, Pressable, Text } from "../../../components";

type Props = { question: string; answer: string };

export const FaqItem = ({ question, answer }: Props): ReactElement => {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View className="border-b border-border">
      <Pressable
        role="button"
        aria-label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-3 py-2 active:bg-accent/20"
      >
        <Text variant="strong" tone={isExpanded ? "accent" : "text"} className="flex-1">
          {question}
        </Text>
        <Icon icon={isExpanded ? Minus : Plus} tone={isExpanded ? "accent" : "muted"} />
      </Pressable>
      {isExpanded && <Text className="pb-3">{answer}</Text>}
    </View>
  );
};
