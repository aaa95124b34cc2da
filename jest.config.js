const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gorhom",
  "@sentry/react-native",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/screens/**/*.test.tsx"],
    roots: ["<rootDir>/src", "<rootDir>/test"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "react-native-unistyles/mocks"],
    setupFilesAfterEnv: ["<rootDir>/test/native-mocks.tsx"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@generated/(.*)$": "<rootDir>/generated/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: 2,
  testTimeout: 120_000,
  // A worker otherwise grows past 1 GB, and takes longer to exit than Jest allows.
  workerIdleMemoryLimit: "800MB",
};
