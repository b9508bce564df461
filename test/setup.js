/* global jest */
const { configure } = require("@testing-library/react-native");
const { Dimensions, Platform } = require("react-native");

require("react-native-gesture-handler/jestSetup");
require("@shopify/react-native-skia/jestSetup");
require("@shopify/flash-list/jestSetup");
// FlashList's setup supplies layout measurements, but also replaces FlashList with a missing export.
jest.dontMock("@shopify/flash-list");

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => {
  const { BottomSheetModal, ...library } = jest.requireActual("@gorhom/bottom-sheet");
  return {
    ...library,
    // The closing spring starts at unmount, and would request frames for two seconds after a test.
    BottomSheetModal: (props) => <BottomSheetModal {...props} overrideReduceMotion="always" />,
    // A sheet's scrollables look up a native view tag, which the test renderer does not assign.
    BottomSheetScrollView: require("react-native").ScrollView,
    useBottomSheetScrollableCreator: () => undefined,
  };
});

jest.mock("@/hooks/database/query-client", () => {
  const { createQueryClient } = jest.requireActual("@/hooks/database/query-client");
  return {
    createQueryClient: () => require("@test/app/query-log").logFetches(createQueryClient()),
  };
});

// iOS tests render the regular layouts, and Android tests render those for large text.
const metrics = { ...Dimensions.get("window"), fontScale: Platform.OS === "ios" ? 1 : 2 };
Dimensions.set({ window: metrics, screen: metrics });

// The first query for a screen also waits for that screen's lazy imports to be transformed.
configure({ asyncUtilTimeout: 15_000 });
