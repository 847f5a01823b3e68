const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ["./jest.setup.js"],
  testMatch,
  // fast-check ships only as an ES module.
  transformIgnorePatterns: require("jest-expo/jest-preset").transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", "(?!(fast-check|pure-rand|")
  ),
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project("ios", ["**/*.test.ts?(x)"]),
    project("android", ["**/src/__tests__/*.test.tsx"]),
  ],
};
