import { runExpo } from "../scripts/runExpo";

const port = process.env.PORT ?? "8081";

console.log(`
Boreline preview (best in the browser's phone view)
  Empty app:    http://localhost:${port}/
  Sample data:  http://localhost:${port}/?data=sample
`);
runExpo(["start", "--localhost", "--port", port], { cwd: "dev" });
