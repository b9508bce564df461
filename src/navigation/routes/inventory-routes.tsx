import type { PartData } from "@/domain/entities";
import { Stack } from "@/navigation/stack";
import { InventoryScreen, type StockFilter } from "@/screens/inventory/inventory-screen";
import { PartDetailScreen } from "@/screens/inventory/part-detail-screen";
import { PartFormScreen } from "@/screens/inventory/part-form-screen";
import { SupplierDetailScreen } from "@/screens/inventory/supplier-detail-screen";
import { SuppliersScreen } from "@/screens/inventory/suppliers-screen";
import { PartsPortalScreen } from "@/screens/parts-portal/parts-portal-screen";

export type InventoryParamList = {
  Inventory: { filter: StockFilter } | undefined;
  PartDetail: { partId: string };
  PartForm: { partId?: string; draft?: Partial<PartData> };
  PartsPortal: { search?: string; vehicleId?: string } | undefined;
  Suppliers: undefined;
  SupplierDetail: { supplierId: string };
};

export const inventoryRoutes = (
  <Stack.Group>
    <Stack.Screen name="Inventory" component={InventoryScreen} />
    <Stack.Screen name="PartDetail" component={PartDetailScreen} />
    <Stack.Screen
      name="PartForm"
      component={PartFormScreen}
      options={{ animation: "slide_from_bottom" }}
    />
    <Stack.Screen name="PartsPortal" component={PartsPortalScreen} />
    <Stack.Screen name="Suppliers" component={SuppliersScreen} />
    <Stack.Screen name="SupplierDetail" component={SupplierDetailScreen} />
  </Stack.Group>
);
