/* global jest */
const { configure } = require("@testing-library/react-native");

require("react-native-gesture-handler/jestSetup");
require("@shopify/react-native-skia/jestSetup");
require("@shopify/flash-list/jestSetup");
// FlashList's setup supplies layout measurements, but also replaces FlashList with a missing export.
jest.dontMock("@shopify/flash-list");

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// A sheet's scrollables look up a native view tag, which the test renderer does not assign.
jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@gorhom/bottom-sheet"),
  BottomSheetScrollView: require("react-native").ScrollView,
  useBottomSheetScrollableCreator: () => undefined,
}));

jest.mock("@/hooks/database/query-client", () => {
  const { createQueryClient } = jest.requireActual("@/hooks/database/query-client");
  return {
    createQueryClient: () => require("@test/app/query-log").logFetches(createQueryClient()),
  };
});

// The first query for a screen also waits for that screen's lazy imports to be transformed.
configure({ asyncUtilTimeout: 15_000 });
