const query = require("@tanstack/eslint-plugin-query");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");
const { defineConfig } = require("eslint/config");

const TESTS = ["**/*.test.*", "tests/**"];

// Each layer may import only from those after it.
const LAYERS = ["navigation", "screens", "components", "hooks", "lib", "theme"];

const importDirections = [
  ...LAYERS.flatMap((layer, index) =>
    LAYERS.slice(0, index).map((above) => ({
      target: `./src/${layer}`,
      from: `./src/${above}`,
      except: layer === "screens" ? ["./routes.ts"] : [],
    })),
  ),
  {
    target: "./src/components/ui",
    from: ["./src/hooks", "./src/lib"],
    message: "The kit knows only the theme.",
  },
  { target: "./src/components/ui", from: "./src/components", except: ["./ui"] },
  {
    target: ["./src/*.tsx", "./src/!(lib)/**", "./src/lib/*.ts", "./src/lib/!(device)/**"],
    from: "./src/lib/device",
    message: "Only the entries import the real services.",
  },
  { target: ["./src", "./index.ts"], from: ["./dev", "./tests"], message: "This must not ship." },
];

const NOT_IN_HERMES = "This passes in Node and fails on the phone: Hermes lacks it.";

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "android", "ios", "test-results"] },
  expo,
  query.configs["flat/recommended"],
  prettier,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "react/jsx-no-leaked-render": "error",
      "react/no-unescaped-entities": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-named-as-default": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "import/no-restricted-paths": ["error", { zones: importDirections }],
    },
  },
  {
    files: ["index.ts", "src/**", "dev/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: NOT_IN_HERMES },
        { object: "crypto", property: "randomUUID", message: NOT_IN_HERMES },
        ...["RelativeTimeFormat", "DisplayNames", "PluralRules", "ListFormat"].map((property) => ({
          object: "Intl",
          property,
          message: NOT_IN_HERMES,
        })),
      ],
      "no-restricted-imports": [
        "error",
        {
          name: "@expo/vector-icons",
          message: "Import one set by its path: all add 3.7 MB of fonts.",
        },
        { name: "date-fns", message: "Import each function by its path." },
        { name: "zod", message: "Import zod/v3, a fraction of the size." },
      ],
    },
  },
  {
    files: ["dev/**/*.ts", "tests/support/*"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
