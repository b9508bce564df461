import type { QuoteSource } from "@/database/repositories/quotes/quote-editor-data";
import { Stack } from "@/navigation/stack";
import { QuoteDetailScreen } from "@/screens/quotes/quote-detail-screen";
import { QuoteEditorScreen } from "@/screens/quotes/quote-editor-screen";
import { QuoteSignatureScreen } from "@/screens/quotes/quote-signature-screen";

export type QuoteParamList = {
  QuoteDetail: { quoteId: string };
  QuoteEditor: QuoteSource;
  QuoteSignature: { quoteId: string };
};

export const quoteRoutes = (
  <Stack.Group>
    <Stack.Screen name="QuoteDetail" component={QuoteDetailScreen} />
    <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
      <Stack.Screen name="QuoteEditor" component={QuoteEditorScreen} />
      {/* A stroke from left to right must not start the back gesture. */}
      <Stack.Screen
        name="QuoteSignature"
        component={QuoteSignatureScreen}
        options={{ gestureEnabled: false }}
      />
    </Stack.Group>
  </Stack.Group>
);
