import { Stack } from "@/navigation/stack";
import { BlueprintDetailScreen } from "@/screens/templates/blueprint-detail-screen";
import { BlueprintFormScreen } from "@/screens/templates/blueprint-form-screen";
import { type TemplateSegment, TemplatesScreen } from "@/screens/templates/templates-screen";

export type TemplateParamList = {
  Templates: { segment?: TemplateSegment } | undefined;
  BlueprintDetail: { blueprintId: string };
  BlueprintForm: { blueprintId?: string };
};

export const templateRoutes = (
  <Stack.Group>
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen name="BlueprintDetail" component={BlueprintDetailScreen} />
    <Stack.Screen
      name="BlueprintForm"
      component={BlueprintFormScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </Stack.Group>
);
