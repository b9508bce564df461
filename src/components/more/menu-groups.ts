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
    title: "Schedule",
    entries: [
      {
        route: "Calendar",
        icon: "calendar-month",
        title: "Calendar",
        subtitle: "Visits by day and week",
      },
      { route: "Reminders", icon: "notifications", title: "Reminders", subtitle: "Services due" },
    ],
  },
  {
    title: "Parts",
    entries: [
      {
        route: "PartsPortal",
        icon: "travel-explore",
        title: "Parts portal",
        subtitle: "Search eBay",
      },
      {
        route: "Inventory",
        icon: "inventory-2",
        title: "Inventory",
        subtitle: "Parts and suppliers",
      },
    ],
  },
  {
    title: "Records",
    entries: [
      { route: "Mileage", icon: "route", title: "Mileage", subtitle: "Trips and your deduction" },
      { route: "Time", icon: "timer", title: "Time", subtitle: "Hours by day, week and month" },
      { route: "Expenses", icon: "receipt", title: "Expenses", subtitle: "Receipts and spending" },
    ],
  },
  {
    title: "Business",
    entries: [
      {
        route: "Import",
        icon: "upload-file",
        title: "Import",
        subtitle: "Clients and parts from a spreadsheet",
      },
      { route: "Export", icon: "ios-share", title: "Export", subtitle: "CSV, PDF, HTML or JSON" },
      {
        route: "ProfitAndLoss",
        icon: "account-balance",
        title: "Profit and loss",
        subtitle: "Schedule C, send to accountant",
      },
      {
        route: "SalesTax",
        icon: "percent",
        title: "Sales tax",
        subtitle: "By month, quarter or year",
      },
      {
        route: "Reports",
        icon: "bar-chart",
        title: "Reports",
        subtitle: "Revenue, margins, best clients",
      },
      {
        route: "Templates",
        icon: "checklist",
        title: "Templates",
        subtitle: "Steps and flat rates",
      },
    ],
  },
  {
    title: "Account",
    entries: [
      { route: "Settings", icon: "settings", title: "Settings", subtitle: "Tax, rates, invoices" },
      { route: "SyncSettings", icon: "cloud", title: "Sync", subtitle: "Backup status" },
    ],
  },
];
