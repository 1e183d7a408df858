import { useAppNavigation } from "../../hooks";
import type { ProjectileChoice } from "../../types/routes/projectiles";

export const useReturnToLoadEditor = (rifleId: string): ((choice: ProjectileChoice) => void) => {
  const navigation = useAppNavigation();
  return (choice) => navigation.popTo("LoadEditor", { rifleId, choice }, { merge: true });
};
