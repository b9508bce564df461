// West of UTC and with daylight saving time, so that a UTC date used as a local one fails a test.
process.env.TZ = "America/Los_Angeles";

const aliases = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@dev/(.*)$": "<rootDir>/dev/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};
const sourcePattern = "\\.[jt]sx?$";
const roots = ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"];

const nodeProject = {
  roots,
  testEnvironment: "node",
  moduleNameMapper: aliases,
  transform: {
    [sourcePattern]: ["babel-jest", { caller: { name: "metro", platform: "web", isServer: true } }],
  },
  transformIgnorePatterns: ["/node_modules/(?!uuid/)"],
};

// With lazy imports, a screen test evaluates only the modules of the screens that it opens.
const lazyImportOverride = {
  include: "./src",
  exclude: "**/__tests__",
  presets: [["babel-preset-expo", { lazyImports: true }]],
};

function createPlatformProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[sourcePattern];
  return {
    ...preset,
    displayName: platform,
    roots,
    testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/src/adapters/**/*.test.ts"],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...aliases,
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    },
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    transform: {
      ...preset.transform,
      [sourcePattern]: [transformer, { ...babelOptions, overrides: [lazyImportOverride] }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(.pnpm|", "(.pnpm|@shopify|@gorhom|gifted-charts-core|uuid|"),
    ),
  };
}

// These files also run in each time zone of createTimeZoneProject, so they assume no UTC offset.
const dateTestPatterns = [
  "<rootDir>/src/**/mileage*.test.ts",
  "<rootDir>/src/domain/__tests__/date*.test.ts",
  "<rootDir>/src/domain/schedule/__tests__/calendar*.test.ts",
  "<rootDir>/src/database/repositories/maintenance/__tests__/vehicle-services.test.ts",
  "<rootDir>/src/database/repositories/expenses/__tests__/service-vehicles.test.ts",
  "<rootDir>/src/database/repositories/schedule/__tests__/*.test.ts",
  "<rootDir>/test/acceptance/dates-and-time.test.ts",
];

function createTimeZoneProject(timeZone) {
  return {
    ...nodeProject,
    displayName: timeZone,
    testMatch: dateTestPatterns,
    testEnvironment: "<rootDir>/test/time-zone-environment.js",
    testEnvironmentOptions: { timeZone },
  };
}

module.exports = {
  // On an empty cache, the first test of a file also transforms the modules that it loads.
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...nodeProject,
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/adapters/", "<rootDir>/test/(integration|e2e)/"],
    },
    createTimeZoneProject("America/New_York"),
    createTimeZoneProject("Australia/Sydney"),
    createPlatformProject("ios"),
    createPlatformProject("android"),
    {
      ...nodeProject,
      displayName: "integration",
      testMatch: ["<rootDir>/test/integration/**/*.test.ts"],
    },
  ],
};
