const SHIPPED_AS_ESM = [
  "(@?react-native|@?expo|@react-navigation|standard-navigation).*",
  "nanoid",
  "p-limit",
  "p-timeout",
  "react-error-boundary",
  "yocto-queue",
];

const common = {
  testEnvironment: "<rootDir>/tests/support/environment.js",
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_AS_ESM.join("|")})/)`,
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // As Metro does. The compiled copy has no worklets.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
};

module.exports = {
  testTimeout: 60_000,
  // Each flow file loads the whole app, which would fill a single worker on a small machine.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...common,
      displayName: "rules",
      testMatch: ["<rootDir>/src/**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/tests/support/every-test.ts"],
    },
    ...["ios", "android"].map((platform) => ({
      ...common,
      preset: `jest-expo/${platform}`,
      testMatch: ["<rootDir>/tests/acceptance/**/*.test.{ts,tsx}"],
      setupFiles: ["<rootDir>/tests/support/library-mocks.ts"],
      setupFilesAfterEnv: ["<rootDir>/tests/support/every-test.ts"],
    })),
  ],
};
