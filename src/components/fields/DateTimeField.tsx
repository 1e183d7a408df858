import { endOfToday } from "date-fns/endOfToday";
import { format } from "date-fns/format";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";

import { useAppTheme, useServices } from "../../hooks";
import { formatDay } from "../../units";
import { Sheet } from "../overlays/Sheet";
import { Pressable } from "../pressable/Pressable";
import { Text } from "../text/Text";
import { FieldFrame } from "./FieldFrame";
import { FieldRow } from "./FieldRow";

const MODES = ["date", "time"] as const;

type Props = { value: string; onChange: (timestamp: string) => void };

/** The date and the time of one timestamp, side by side. The latest date is today. */
export const DateTimeField = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colors, colorScheme } = useAppTheme();
  const [openMode, setOpenMode] = useState<(typeof MODES)[number]>();
  const texts = { date: formatDay(value), time: format(value, "HH:mm") };

  const closePicker = (): void => setOpenMode(undefined);
  const picker = openMode && (
    <DateTimePicker
      mode={openMode}
      value={new Date(value)}
      maximumDate={endOfToday()}
      colorScheme={colorScheme}
      textColor={colors.text}
      onChange={(date) => onChange(date.toISOString())}
      onClose={closePicker}
    />
  );

  return (
    <>
      <FieldRow>
        {MODES.map((mode) => (
          <FieldFrame key={mode} label={t(`log.fields.${mode}`)}>
            <Pressable
              role="button"
              aria-label={`${t(`log.fields.${mode}`)}: ${texts[mode]}`}
              hitSlop={{ left: 24, top: 2, bottom: 2 }}
              className="flex-1 justify-center pl-0.5 active:bg-accent/20"
              onPress={() => {
                Keyboard.dismiss();
                setOpenMode(mode);
              }}
            >
              <Text variant="table">{texts[mode]}</Text>
            </Pressable>
          </FieldFrame>
        ))}
      </FieldRow>
      {openMode && Platform.OS !== "android" ? (
        <Sheet title={t(`log.fields.${openMode}`)} onClose={closePicker}>
          {picker}
        </Sheet>
      ) : (
        picker
      )}
    </>
  );
};
