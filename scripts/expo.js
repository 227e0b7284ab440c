const { execFileSync } = require("node:child_process");

/** Runs the Expo CLI with its telemetry off, and gives what it printed. */
exports.runExpo = (args, { env, ...options } = {}) =>
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    encoding: "utf8",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", ...env },
    ...options,
  });
