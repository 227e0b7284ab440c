import { runExpo } from "../../scripts/expo";
import { routesOf } from "../../scripts/routes";

const config = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));
const { android, ios } = config._internal.modResults;

test("iOS uses the scene life cycle", () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});

test("neither phone mirrors the layout for a right-to-left language", () => {
  const strings = android.strings.resources.string;
  expect(strings.find(({ $ }) => $.name === "ExpoLocalization_supportsRTL")._).toBe("false");
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test("the web build has a page for every screen, whatever its name", () => {
  const screens = ["index.js", "(tabs)/stats.js", "how-it-works.js", "a/index.js", "a/step_2.js"];
  const others = ["_layout.js", "+not-found.js", "(tabs)", "a", "(tabs)/_layout.js"];
  expect(routesOf([...screens, ...others])).toEqual([
    "",
    "/stats",
    "/how-it-works",
    "/a",
    "/a/step_2",
  ]);
});

test.each(["questions/[id].js", "stats.web.js", "stats.jsx"])(
  "the web build stops at %s",
  (file) => {
    expect(() => routesOf([file])).toThrow(`app/${file} has no fixed address`);
  },
);
