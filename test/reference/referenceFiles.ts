import { readFileSync } from "node:fs";
import path from "node:path";

const referenceDirectory = process.argv[2];
if (!referenceDirectory) throw new Error("Usage: npm run test:reference -- DIRECTORY");

export const readReferenceBytes = (relativePath) =>
  readFileSync(path.join(referenceDirectory, relativePath));

export const readReferenceJson = (relativePath) =>
  JSON.parse(readReferenceBytes(relativePath).toString());
