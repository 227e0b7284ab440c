const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// Each layer and the only other layers that it may import.
const MAY_IMPORT = {
  data: [],
  domain: [],
  theme: [],
  services: ["domain"],
  store: ["domain", "data", "services"],
  hooks: ["domain", "store", "services"],
  components: ["domain", "theme"],
};

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "crypto", property: "randomUUID" },
];

const COMPILER_SKIPS = ["todo", "invariant", "syntax", "hooks", "rule-suppression"];

const banImports = (files, regex, message) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
});

module.exports = [
  { ignores: ["dist", "build", "android", "ios", ".expo", "test-results"] },
  ...expo,
  {
    settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
    rules: { "no-unused-vars": "error", "prefer-const": "error" },
  },
  {
    files: ["app/**", "src/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./src", from: ["./app", "./tests"] },
            ...Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
              target: `./src/${layer}`,
              from: "./src",
              except: [layer, ...allowed].map((name) => `./${name}`),
            })),
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: "Hermes lacks it." })),
      ],
      // The compiler memoises. These rules report the code that it would silently skip.
      ...Object.fromEntries(COMPILER_SKIPS.map((rule) => [`react-hooks/${rule}`, "error"])),
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportSpecifier[imported.name=/^(memo|useMemo|useCallback)$/]",
          message: "Leave memoising to the React Compiler.",
        },
      ],
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
    },
  },
  banImports(["src/domain/**"], "^(react|expo|@expo|@react|@redux)", "The rules stay pure."),
  banImports(["src/components/**"], "^(react-redux|expo-router)", "Pass it in as a prop."),
  {
    files: ["*.js", "bench/**", "plugins/**", "scripts/**", "tests/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
