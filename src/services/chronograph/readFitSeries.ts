import { min, sort } from "d3-array";
import { format } from "date-fns/format";
import {
  type FitRawMessage,
  fitTimestampToUnixMilliseconds,
  readFitMessages,
  readFitUnsignedField,
} from "fit-file-parser/raw";

import { MM_PER_M } from "../../units";
import { ChronographFileError } from "./ChronographFileError";
import type { ChronographSeries } from "./types";

/** `chrono_shot_data` in the FIT profile, with `shot_speed` in mm/s and `shot_num`. */
const SHOT_MESSAGE_NUMBER = 388;
const SPEED_FIELD = { number: 0, baseType: 0x86, size: 4 } as const;
const SHOT_NUMBER_FIELD = { number: 1, baseType: 0x84, size: 2 } as const;

/** About 23,000 shots. A session of 100 shots takes 1.3 kB. */
const MAXIMUM_FIT_FILE_KB = 256;
const BYTES_PER_KB = 1024;

type Shot = { speedMmps?: number; shotNumber?: number; timestamp?: number };

const readField = (
  { fields, littleEndian }: FitRawMessage,
  { number, baseType, size }: typeof SPEED_FIELD | typeof SHOT_NUMBER_FIELD,
): number | undefined =>
  readFitUnsignedField(
    fields.find(({ fieldNumber }) => fieldNumber === number),
    baseType,
    size,
    littleEndian,
  );

const decodeShots = (bytes: Uint8Array): Shot[] => {
  try {
    const { messages } = readFitMessages(bytes, { messageNumbers: [SHOT_MESSAGE_NUMBER] });
    return messages.map((message) => ({
      speedMmps: readField(message, SPEED_FIELD),
      shotNumber: readField(message, SHOT_NUMBER_FIELD),
      timestamp: message.timestamp,
    }));
  } catch {
    throw new ChronographFileError("damagedFitFile");
  }
};

/** The one session in a Garmin Xero file. Its times are in UTC and take the phone's time zone. */
export const readFitSeries = (bytes: Uint8Array): ChronographSeries => {
  if (bytes.length > MAXIMUM_FIT_FILE_KB * BYTES_PER_KB) {
    throw new ChronographFileError("fitFileTooLarge", { limit: MAXIMUM_FIT_FILE_KB });
  }

  const shots = sort(decodeShots(bytes), ({ shotNumber }) => shotNumber);
  if (shots.length === 0) throw new ChronographFileError("fitFileWithoutShots");

  const firstTimestamp = min(shots, ({ timestamp }) => timestamp);
  return {
    name: null,
    unit: "m/s",
    velocities: shots.map(({ speedMmps }) => (speedMmps ? speedMmps / MM_PER_M : null)),
    startTime:
      firstTimestamp === undefined
        ? undefined
        : format(fitTimestampToUnixMilliseconds(firstTimestamp), "yyyy-MM-dd HH:mm:ss"),
  };
};
