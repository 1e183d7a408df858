import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MessageCard } from "../message-card/MessageCard";

type Props = { title: string; message: string };

export const RefusalCard = ({ title, message }: Props): ReactElement => (
  <View role="alert">
    <MessageCard isWarning icon={TriangleAlert} title={title} message={message} />
  </View>
);
