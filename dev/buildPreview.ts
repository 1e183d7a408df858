import { runExpo } from "../scripts/runExpo";

runExpo(["export", "--platform", "web", "--output-dir", "build", ...process.argv.slice(2)], {
  cwd: "dev",
});
