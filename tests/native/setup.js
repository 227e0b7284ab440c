jest.mock("@react-native-async-storage/async-storage", () => ({
  getAllKeys: () => global.phoneStorage.keys(),
  getItem: (key) => global.phoneStorage.get(key),
  setItem: (key, value) => global.phoneStorage.set(key, value),
  removeItem: (key) => global.phoneStorage.remove(key),
}));

// The real component loads its font after it mounts, outside any test's control.
jest.mock("@expo/vector-icons/Ionicons", () => Object.assign(() => null, { loadFont() {} }));

beforeEach(() => {
  jest.spyOn(console, "warn");
  jest.spyOn(console, "error");
});

afterEach(() => {
  const logged = [...console.warn.mock.calls, ...console.error.mock.calls];
  jest.restoreAllMocks();
  expect(logged).toEqual([]);
});
