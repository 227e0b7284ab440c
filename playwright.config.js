const { launchOptions } = require("./tests/support/chromium");

const PORT = Number(process.env.PORT ?? 4173);

module.exports = {
  testDir: "tests/browser",
  globalSetup: "./tests/browser/nextRelease.js",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 120000,
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 10000,
    launchOptions,
  },
  webServer: { command: `npm run serve -- --listen tcp://127.0.0.1:${PORT}`, port: PORT },
};
