import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { JobStatusFilter } from "@/domain/jobs/jobs";

import type { AccountParamList } from "./routes/account-routes";
import type { AuthParamList } from "./routes/auth-routes";
import type { BillingParamList, BillingTabParams } from "./routes/billing-routes";
import type { CalendarParamList } from "./routes/calendar-routes";
import type { ClientParamList } from "./routes/client-routes";
import type { DiagnosticsParamList } from "./routes/diagnostics-routes";
import type { DocumentParamList } from "./routes/document-routes";
import type { ExpenseParamList } from "./routes/expense-routes";
import type { InspectionParamList } from "./routes/inspection-routes";
import type { InventoryParamList } from "./routes/inventory-routes";
import type { JobParamList } from "./routes/job-routes";
import type { MaintenanceParamList } from "./routes/maintenance-routes";
import type { MileageParamList } from "./routes/mileage-routes";
import type { PaymentLinkParamList } from "./routes/payment-link-routes";
import type { PhotoParamList } from "./routes/photo-routes";
import type { QuoteParamList } from "./routes/quote-routes";
import type { ReportParamList } from "./routes/report-routes";
import type { SettingsParamList } from "./routes/settings-routes";
import type { SyncParamList } from "./routes/sync-routes";
import type { TemplateParamList } from "./routes/template-routes";
import type { TimeParamList } from "./routes/time-routes";
import type { TodayParamList } from "./routes/today-routes";
import type { TransferParamList } from "./routes/transfer-routes";
import type { VehicleParamList } from "./routes/vehicle-routes";

export type TabParamList = {
  Today: undefined;
  Jobs: { status: JobStatusFilter } | undefined;
  Clients: undefined;
  Billing: BillingTabParams | undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  BillingParamList &
  ClientParamList &
  JobParamList &
  SettingsParamList &
  SyncParamList &
  VehicleParamList &
  PhotoParamList &
  DocumentParamList &
  ExpenseParamList &
  InventoryParamList &
  TemplateParamList &
  QuoteParamList &
  AccountParamList &
  TimeParamList &
  PaymentLinkParamList &
  InspectionParamList &
  DiagnosticsParamList &
  MaintenanceParamList &
  TodayParamList &
  MileageParamList &
  CalendarParamList &
  ReportParamList &
  TransferParamList;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<"Tabs">
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
