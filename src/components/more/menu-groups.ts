import type { IconName } from "@/components/shared/icon";
import type { RootStackParamList } from "@/navigation/types";

/** The routes that open without params. */
type MenuRoute = {
  [Route in keyof RootStackParamList]: undefined extends RootStackParamList[Route] ? Route : never;
}[keyof RootStackParamList];

interface MenuGroup {
  title: string;
  entries: { route: MenuRoute; icon: IconName; title: string; subtitle: string }[];
}

/** The menu of the More tab, in display order. */
export const MENU_GROUPS: MenuGroup[] = [
  {
    title: "Work",
    entries: [
      {
        route: "Calendar",
        icon: "calendar-month",
        title: "Calendar",
        subtitle: "Visits by day and week",
      },
      { route: "Reminders", icon: "notifications", title: "Reminders", subtitle: "Services due" },
      { route: "Time", icon: "timer", title: "Time", subtitle: "Hours by day, week and month" },
      {
        route: "Templates",
        icon: "checklist",
        title: "Templates",
        subtitle: "Blueprints and service intervals",
      },
    ],
  },
  {
    title: "Parts",
    entries: [
      {
        route: "Inventory",
        icon: "inventory-2",
        title: "Inventory",
        subtitle: "Parts and suppliers",
      },
      {
        route: "PartsPortal",
        icon: "travel-explore",
        title: "Parts portal",
        subtitle: "Search eBay",
      },
    ],
  },
  {
    title: "Money and taxes",
    entries: [
      {
        route: "Reports",
        icon: "bar-chart",
        title: "Reports",
        subtitle: "Revenue, margins, best clients",
      },
      { route: "Mileage", icon: "route", title: "Mileage", subtitle: "Trips and your deduction" },
      { route: "Expenses", icon: "receipt", title: "Expenses", subtitle: "Receipts and spending" },
      {
        route: "SalesTax",
        icon: "percent",
        title: "Sales tax",
        subtitle: "By month, quarter or year",
      },
      {
        route: "ProfitAndLoss",
        icon: "account-balance",
        title: "Profit and loss",
        subtitle: "Schedule C, send to accountant",
      },
    ],
  },
  {
    title: "Your data",
    entries: [
      { route: "Export", icon: "ios-share", title: "Export", subtitle: "CSV, PDF, HTML or JSON" },
      {
        route: "Import",
        icon: "upload-file",
        title: "Import",
        subtitle: "Clients and parts from a spreadsheet",
      },
      { route: "SyncSettings", icon: "cloud", title: "Sync", subtitle: "Backup status" },
    ],
  },
  {
    title: "Account",
    entries: [
      { route: "Settings", icon: "settings", title: "Settings", subtitle: "Tax, rates, invoices" },
    ],
  },
];
