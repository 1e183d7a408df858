import { format } from "node:util";

const messages = [];

for (const method of ["error", "warn"]) {
  console[method] = (...values) => messages.push(format(...values));
}

afterEach(() => {
  const output = messages.splice(0).join("\n\n");
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
