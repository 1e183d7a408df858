import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Icon, ListRow, Text } from "../../../components";

type Props = {
  icon: LucideIcon;
  title: string;
  detail: string;
  result?: string;
  onPress: () => void;
};

export const HistoryRow = ({ icon, title, detail, result, onPress }: Props): ReactElement => (
  <ListRow
    variant="hairline"
    title={title}
    detail={detail}
    leading={<Icon icon={icon} />}
    badge={
      result !== undefined && (
        <Text variant="strong" tone="accent" className="max-w-full">
          {result}
        </Text>
      )
    }
    accessibilityLabel={[title, detail, result].filter(Boolean).join(", ")}
    onPress={onPress}
  />
);
