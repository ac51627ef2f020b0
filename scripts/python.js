// Runs the server's virtual environment's Python in server/, with this script's arguments.
const { spawn } = require("node:child_process");
const { existsSync } = require("node:fs");
const path = require("node:path");

const serverDirectory = path.join(__dirname, "..", "server");
const pythonPath = path.join(serverDirectory, ".venv", "bin", "python");

if (!existsSync(pythonPath)) {
  console.error(
    "server/.venv is missing: run `python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt`",
  );
  process.exit(1);
}

const python = spawn(pythonPath, process.argv.slice(2), { cwd: serverDirectory, stdio: "inherit" });
process.on("SIGTERM", () => python.kill("SIGTERM"));
// The terminal already sends SIGINT to Python, so this process only waits for it to exit.
process.on("SIGINT", () => {});
python.on("exit", (exitCode) => process.exit(exitCode ?? 1));
