const SHOT_MESSAGE_NUMBER = 388;
const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
const SHOT_INTERVAL_S = 20;

const encodeInteger = (value: number, byteCount: number): number[] =>
  Array.from({ length: byteCount }, (_, index) => (value >>> (8 * index)) & 0xff);

/** CRC-16/ARC, which the FIT protocol specifies. */
const calculateChecksum = (bytes: number[]): number =>
  bytes.reduce((checksum, byte) => {
    let value = checksum ^ byte;
    for (let bit = 0; bit < 8; bit += 1) value = value & 1 ? (value >>> 1) ^ 0xa001 : value >>> 1;
    return value;
  }, 0);

type SessionOptions = { startDate?: Date; shotNumbers?: number[] };

/** A FIT file with the shot messages of a Garmin Xero: a timestamp, a speed and a shot number. */
export const createFitFile = (
  velocitiesMps: (number | null)[],
  { startDate = new Date(2026, 4, 12, 10, 16), shotNumbers }: SessionOptions = {},
): Uint8Array => {
  const fieldDefinitions = [253, 4, 0x86, 0, 4, 0x86, 1, 2, 0x84];
  const records = [
    ...[0x40, 0, 0, ...encodeInteger(SHOT_MESSAGE_NUMBER, 2), 3, ...fieldDefinitions],
    ...velocitiesMps.flatMap((velocityMps, index) => [
      0,
      ...encodeInteger((startDate.getTime() - FIT_EPOCH_MS) / 1000 + SHOT_INTERVAL_S * index, 4),
      ...encodeInteger(velocityMps === null ? 0xffffffff : Math.round(velocityMps * 1000), 4),
      ...encodeInteger(shotNumbers?.[index] ?? index + 1, 2),
    ]),
  ];
  const signature = new TextEncoder().encode(".FIT");
  const bytes = [12, 0x10, 0, 0, ...encodeInteger(records.length, 4), ...signature, ...records];
  return Uint8Array.from([...bytes, ...encodeInteger(calculateChecksum(bytes), 2)]);
};
