import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const findChromiumPath = (): string => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error("No chromium on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
};

export const getChromiumLaunchOptions = (): LaunchOptions => ({
  executablePath: findChromiumPath(),
  args: ["--disable-gpu", "--disable-quic"],
});
