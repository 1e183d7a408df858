import { useNavigation } from "@react-navigation/native";

import type { AppNavigation } from "../types";

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();
