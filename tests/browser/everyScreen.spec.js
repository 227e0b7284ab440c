const { expect, test } = require("./app");
const { doubleText, findLayoutFaults } = require("./layoutChecks");
const { TOUR } = require("./tour");

const DISPLAYS = {
  phone: { viewport: { width: 390, height: 844 }, runsAxe: true },
  small: { viewport: { width: 320, height: 568 }, runsAxe: true },
  "large-text": { viewport: { width: 320, height: 568 }, doublesText: true },
  tablet: { viewport: { width: 820, height: 1180 } },
};

async function axeViolations(page) {
  if (!(await page.evaluate(() => "axe" in window))) {
    await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
  }
  const { violations } = await page.evaluate(() => window.axe.run({ preload: false }));
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

for (const [display, { viewport, runsAxe, doublesText }] of Object.entries(DISPLAYS)) {
  test.describe(display, () => {
    // The unknown address is served with status 404, which the browser logs.
    test.use({ viewport, expectedErrors: /status of 404/ });

    for (const [leg, visit] of Object.entries(TOUR)) {
      test(`${leg}: accessible, unclipped and offline`, async ({ app, page }) => {
        await visit(app, async (name) => {
          await page.waitForTimeout(400);
          if (doublesText) await page.evaluate(doubleText);
          await page.screenshot({ path: `build/screenshots/${display}/${name}.png` });
          expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
          if (runsAxe) expect.soft(await axeViolations(page), name).toEqual([]);
        });
      });
    }
  });
}
