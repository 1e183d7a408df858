import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { runExpo } from "../runExpo";
import { checkAndroidProject } from "./checkAndroidProject";
import { checkIosProject } from "./checkIosProject";

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins"];

/** Generates the native projects in a temporary copy, because prebuild rewrites package.json. */
export const checkProjects = async (): Promise<void> => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "boreline-prebuild-"));
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));

    const templatePath = path.resolve("node_modules/expo/template.tgz");
    runExpo(["prebuild", "--no-install", "--template", templatePath], { cwd: projectDirectory });

    await checkAndroidProject(path.join(projectDirectory, "android/app/src"));
    checkIosProject(path.join(projectDirectory, "ios/Boreline"));
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
};
