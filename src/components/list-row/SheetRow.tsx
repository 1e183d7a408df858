import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ComponentProps, type ReactElement, type ReactNode, useState } from "react";

import { Sheet } from "../overlays/Sheet";
import { ListRow } from "./ListRow";

type Props = Omit<ComponentProps<typeof ListRow>, "onPress" | "trailingIcon"> & {
  sheetTitle: string;
  renderSheet: (closeSheet: () => void) => ReactNode;
};

/** A row that shows a value, and opens a sheet that edits it. */
export const SheetRow = ({ sheetTitle, renderSheet, ...rowProps }: Props): ReactElement => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListRow {...rowProps} trailingIcon={ChevronDown} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={sheetTitle} onClose={closeSheet}>
          {renderSheet(closeSheet)}
        </Sheet>
      )}
    </>
  );
};
