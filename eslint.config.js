const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TOOLING = {
  regex: "^(@dev|@test|(\\.\\./)+(dev|test|bench))/",
  message: "The release must work without dev/, test/ and bench/.",
};
const USER_INTERFACE = {
  regex: "^(react$|react-native|@/(screens|components|hooks|navigation)/)",
  message: "This layer must not depend on React or on the user interface.",
};
const INPUT_OUTPUT = {
  regex: "^(expo|@/(adapters|database|documents|session|stores|sync)/|@/api/(?!schema$))",
  message: "Domain rules are pure: pass the data in.",
};
const SQL = {
  regex: "^(drizzle-orm|@/database/)",
  allowTypeImports: true,
  message: "Screens and components reach the database through hooks.",
};

// Node and Chromium have these, so no test would notice that a phone does not.
const MISSING_ON_PHONE = "React Native's runtime does not provide it.";
const MISSING_GLOBALS = ["Buffer", "crypto", "document", "localStorage", "Worker"];
const MISSING_PROPERTIES = [
  ...["formatToParts", "throwIfAborted", "toSorted"].map((property) => ({ property })),
  ...["ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter"].map((property) => ({
    object: "Intl",
    property,
  })),
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/__tests__/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [TOOLING, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    "bench/.cache/",
    "dist/",
    "dev/public/",
    "server/",
    "src/api/schema.d.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    // The compiler and the test runner report these faults; the rules would parse every dependency again.
    rules: {
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    settings: { "import/internal-regex": "^@(dev|test)?/" },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["src/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_ON_PHONE })),
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: MISSING_ON_PHONE })),
      ],
    },
  },
  restrictImports(["index.ts", "src/**"], []),
  restrictImports(["src/{screens,components}/**"], [SQL]),
  restrictImports(["src/{api,database,documents,export,import,obd,sync}/**"], [USER_INTERFACE]),
  restrictImports(["src/domain/**"], [USER_INTERFACE, INPUT_OUTPUT]),
]);
