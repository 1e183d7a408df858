import { range } from "d3-array";
import { spawn } from "node:child_process";
import { availableParallelism } from "node:os";

/**
 * Keep a process below about 1 GB. With concurrent recompilation, V8 retains the contexts of
 * finished test files, about 20 MB each.
 */
const V8_FLAGS = ["--no-concurrent-recompilation", "--heap-growing-percent=25"];
const MAXIMUM_SHARD_COUNT = 6;

const startJest = (jestArguments: string[], stdio: "inherit" | "pipe"): void => {
  const jestProcess = spawn(
    process.execPath,
    [...V8_FLAGS, require.resolve("jest/bin/jest"), ...jestArguments],
    { stdio },
  );
  jestProcess.stdout?.pipe(process.stdout);
  jestProcess.stderr?.pipe(process.stderr);
  jestProcess.on("exit", (exitCode) => {
    if (exitCode !== 0) process.exitCode = 1;
  });
};

/**
 * Jest 29 warns of a leak if a worker takes over 500 ms to exit, and after the whole suite freeing
 * its heap can take that long. An in-band shard has no worker, and still reports open handles.
 */
const startShards = (): void => {
  const shardCount = Math.min(availableParallelism(), MAXIMUM_SHARD_COUNT);
  for (const shardNumber of range(1, shardCount + 1)) {
    // On a shared terminal, the shards would overwrite each other's progress lines.
    startJest(["--runInBand", `--shard=${shardNumber}/${shardCount}`], "pipe");
  }
};

const commandArguments = process.argv.slice(2);
if (commandArguments.length > 0) startJest(commandArguments, "inherit");
else startShards();
