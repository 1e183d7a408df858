type FileSignature = { offset: number; text: string };

export const hasSignature = (bytes: Uint8Array, { offset, text }: FileSignature): boolean =>
  String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text;
