import type { ComponentType, PropsWithChildren } from "react";

/** Provides the contexts that react-native-safe-area-context's hooks read. */
export type SafeAreaAdapter = ComponentType<PropsWithChildren>;
