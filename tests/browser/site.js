const fs = require("node:fs");
const { test: base, expect } = require("@playwright/test");
const { serveFolder } = require("../support/serveFolder");
const { drive } = require("./app");

// Named like a screen, which must not be mistaken for one.
const FOLDER = "school/practice";

const DROPPED_BY_FREE_HOSTS = /[\\/]([_.]|node_modules)/;

/** A copy of the build on a server of its own, which a test may change or stop. */
const test = base.extend({
  site: async ({ context }, run, testInfo) => {
    const folder = testInfo.outputPath(FOLDER);
    const upload = (build) =>
      fs.cpSync(build, folder, {
        recursive: true,
        filter: (file) => !DROPPED_BY_FREE_HOSTS.test(file),
      });
    upload("dist");
    const server = await serveFolder(testInfo.outputDir);
    const url = `${server.url}/${FOLDER}`;
    async function newTab(route = "/") {
      const app = drive(await context.newPage());
      await app.page.goto(url + route);
      return app;
    }
    await run({
      folder,
      url,
      newTab,
      replaceWith(build) {
        fs.rmSync(folder, { recursive: true });
        upload(build);
      },
      async install() {
        const app = await newTab();
        await app.page.waitForFunction(() => navigator.serviceWorker.controller);
        return app;
      },
      async stop() {
        server.close();
        // Routing turns off the browser's own cache, which could hide a file that the worker lacks.
        await context.route("**", (route) => route.continue());
      },
    });
    server.close();
  },
});

module.exports = { expect, test };
