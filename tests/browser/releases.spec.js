const fs = require("node:fs");
const { NEXT_RELEASE } = require("./nextRelease");
const { expect, test } = require("./site");

const bundleOf = ({ page }) => page.locator("script[src]").first().getAttribute("src");

/** Comes back to the tab, and gives the state in which the worker that it then finds ends. */
const returnTo = ({ page }) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return new Promise((resolve) => {
      const asking = setInterval(() => document.dispatchEvent(new Event("visibilitychange")), 1000);
      registration.onupdatefound = () => {
        registration.installing.onstatechange = ({ target: { state } }) => {
          clearInterval(asking);
          if (["activated", "redundant"].includes(state)) resolve(state);
        };
      };
      if (registration.installing) registration.onupdatefound();
    });
  });

async function expectToOpen(app) {
  await app.page.reload();
  await expect(app.button("Start")).toBeVisible();
}

test("a tab that stays open gets a release at its next reload, and keeps its drill and records", async ({
  site,
}) => {
  const app = await site.install();
  const old = await bundleOf(app);
  await app.start("5");
  await app.play([false, true]);

  site.replaceWith(NEXT_RELEASE);
  expect(await returnTo(app)).toBe("activated");
  await site.stop();
  await app.play([true, true, true]);
  await expect(app.text("4 / 5")).toBeVisible();
  await expect.poll(() => app.stored("attempts")).toHaveLength(5);
  const records = await app.page.evaluate(() => ({ ...localStorage }));

  await expectToOpen(app);
  expect(await bundleOf(app)).not.toBe(old);
  expect(await app.page.evaluate(() => ({ ...localStorage }))).toEqual(records);
});

test("a visit in the middle of an upload does no lasting harm", async ({ site }) => {
  const app = await site.install();
  const old = await bundleOf(app);
  fs.cpSync(NEXT_RELEASE, site.folder, {
    recursive: true,
    filter: (file) => !file.endsWith(".html"),
  });
  expect(await returnTo(app)).toBe("redundant");
  await expectToOpen(app);
  expect(await bundleOf(app)).toBe(old);

  site.replaceWith(NEXT_RELEASE);
  expect(await returnTo(app)).toBe("activated");
  await site.stop();
  await expectToOpen(app);
  expect(await bundleOf(app)).not.toBe(old);
});

test("one visit brings offline use back after another app has cleared the caches", async ({
  site,
}) => {
  const app = await site.install();
  const keptCount = () =>
    app.page.evaluate(async () => {
      const [name] = await caches.keys();
      return name ? (await (await caches.open(name)).keys()).length : 0;
    });
  const whole = await keptCount();
  await app.page.evaluate(async () => caches.delete((await caches.keys())[0]));
  await expectToOpen(app);
  await expect.poll(keptCount, { timeout: 20000 }).toBe(whole);

  await site.stop();
  for (const route of ["/", "/stats"]) {
    await expect((await site.newTab(route)).page.getByRole("tablist")).toBeVisible();
  }
});
