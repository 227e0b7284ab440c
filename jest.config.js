const ES_MODULE_PACKAGES =
  "react-native|@react-native|expo|@expo|standard-navigation|react-redux|@reduxjs|immer";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1" };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/native/*.test.js"],
  setupFilesAfterEnv: ["<rootDir>/tests/native/setup.js"],
  // The screens are tested as they ship, through the React Compiler.
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: "node",
      // Jest 29 cannot format inline snapshots with Prettier 3.
      prettierPath: null,
      testMatch: ["<rootDir>/tests/{config,domain,store}/*.test.js"],
      setupFiles: ["<rootDir>/tests/support/seedProperties.js"],
      moduleNameMapper,
    },
    phone("ios"),
    phone("android"),
  ],
};
