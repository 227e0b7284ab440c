// In a phone's browser the keyboard lies over the page, and the window keeps its size.
const { expect, test } = require("./app");
const { byId, drillOn } = require("./tour");

const KEYBOARD_TOP = 440;

async function expectClear(...parts) {
  for (const part of parts) {
    await expect(part).toBeInViewport({ ratio: 1 });
    const bottom = () => part.evaluate((element) => element.getBoundingClientRect().bottom);
    await expect.poll(bottom, String(part)).toBeLessThanOrEqual(KEYBOARD_TOP);
  }
}

async function typeIn(app, field, text) {
  await app.press(field);
  await app.page.keyboard.type(text);
}

for (const id of ["b-r1", "b-m64", "b-s29", "b-r80", "b-m88"]) {
  test(`every field of ${id} has its buttons above the keyboard`, async ({ app }) => {
    const [answer, reply] = [app.id("answer-input"), app.id("guide-input")];
    await drillOn(app, byId(id));
    await typeIn(app, answer, "abc");
    await expectClear(answer, app.button("Submit"), app.button("Help me"));
    await app.tap("Help me");
    while ((await app.id("guide-sum").count()) === 0) {
      if (await reply.count()) {
        await typeIn(app, reply, "77");
        await app.tap("Check");
        await expectClear(reply, app.id("guide-miss"), app.button("Check"), app.button("Show me"));
      }
      await app.tap("Show me");
    }
    await typeIn(app, answer, "7");
    await expectClear(app.id("guide-sum"), answer, app.button("Submit"));
  });
}

for (const [mode, fields] of [
  ["Numeric scale", ["scale-input", "distance-input"]],
  ["Bar scale", ["segment-input", "represents-input"]],
  ["Bar scale", ["segment-input", "represents-input", "distance-input"]],
]) {
  test(`Convert’s result is above the keyboard in each of ${fields}`, async ({ app }) => {
    await app.open("/convert");
    await app.choose(mode);
    for (const field of fields) await app.id(field).fill("2");
    for (const field of fields) {
      await typeIn(app, app.id(field), "5");
      await expectClear(app.id(field), app.id("convert-result"));
    }
  });
}

for (const path of ["/questions/edit", "/feedback"]) {
  test(`Save is above the keyboard in every field of ${path}`, async ({ app, page }) => {
    await app.open(path);
    await app.button("Save").waitFor();
    for (const field of await page.getByRole("textbox").all()) {
      await typeIn(app, field, "4");
      await expectClear(field, app.button("Save"));
    }
  });
}
