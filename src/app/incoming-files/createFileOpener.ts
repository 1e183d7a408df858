import {
  createNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
  StackActions,
} from "@react-navigation/native";
import FileX from "lucide-react-native/icons/file-x";
import { Keyboard } from "react-native";

import type { createOverlays } from "../../hooks";
import { i18n } from "../../i18n";
import type { Services } from "../../services/device";
import { type FileKind, receiveFile } from "../../services/incoming-file";
import type { RouteName, TabRoutes } from "../../types";
import type { PickedDocument } from "../../types/pickedDocument";
import type { AppLock } from "../app-lock/createAppLock";
import { listOpenTasks } from "../navigation/listOpenTasks";
import { createConditionMonitor } from "./createConditionMonitor";

const IMPORT_ROUTE_NAMES = {
  rifle: "RifleImport",
  shotMarker: "ShotMarkerImport",
  sessions: "SessionImport",
  chronograph: "ChronographDestination",
} satisfies Record<Exclude<FileKind, "backup">, RouteName>;

type FileOpener = {
  navigationRef: NavigationContainerRefWithCurrent<TabRoutes>;
  handleNavigationChange: () => void;
  /** Opens the import for an incoming file on top of the current screen, which stays mounted. */
  openFile: (uri: string) => Promise<void>;
};

export const createFileOpener = (
  services: Services,
  appLock: AppLock,
  overlays: ReturnType<typeof createOverlays>,
): FileOpener => {
  const navigationRef = createNavigationContainerRef<TabRoutes>();
  const { waitUntil, checkConditions } = createConditionMonitor();
  appLock.store.subscribe(checkConditions);
  overlays.store.subscribe(checkConditions);

  /** The navigator is ready only after start-up has deleted the temporary files. */
  const isAppVisible = (): boolean => {
    const { isLocked, isObscured } = appLock.store.getState();
    return !isLocked && !isObscured && navigationRef.isReady();
  };

  /** A sheet or a dialog would stay above the pushed screen. */
  const canPushScreen = (): boolean => {
    const { dialog, sheets } = overlays.store.getState();
    return isAppVisible() && !dialog && sheets.size === 0;
  };

  /** Importing a backup closes every screen, so no form may be open. */
  const canOpenBackup = (): boolean =>
    canPushScreen() &&
    listOpenTasks(navigationRef.getRootState()).every((name) => name === "Backup");

  const waitForUser = (canContinue: () => boolean): Promise<void> => {
    if (!canContinue()) overlays.showToast(i18n.t("tables.incoming.deferred"));
    return waitUntil(canContinue);
  };

  const openBackup = async (document: PickedDocument): Promise<void> => {
    await waitForUser(canOpenBackup);
    // Two Backup screens would share one staged import.
    const isOpen = listOpenTasks(navigationRef.getRootState()).includes("Backup");
    const createAction = isOpen ? StackActions.popTo : StackActions.push;
    navigationRef.dispatch(createAction("Backup", { document }));
  };

  const openFile = async (uri: string): Promise<void> => {
    await waitUntil(isAppVisible);
    const file = await receiveFile(services, uri);
    if (file.kind === "backup") return openBackup(file.document);

    await waitForUser(canPushScreen);
    if (file.kind === "refused") {
      await overlays.showDialog({
        icon: FileX,
        title: i18n.t("tables.incoming.refused"),
        message: file.message,
        confirmLabel: i18n.t("tables.incoming.close"),
        hasCancelButton: false,
      });
    } else {
      Keyboard.dismiss();
      navigationRef.dispatch(
        StackActions.push(IMPORT_ROUTE_NAMES[file.kind], { document: file.document }),
      );
    }
  };

  return { navigationRef, handleNavigationChange: checkConditions, openFile };
};
