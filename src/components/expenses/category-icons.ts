import type { IconName } from "@/components/shared/icon";
import type { ExpenseCategory } from "@/domain/expenses/expense-categories";

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  parts: "inventory-2",
  supplies: "cleaning-services",
  fuel: "local-gas-station",
  tools: "handyman",
  parking_tolls: "local-parking",
  vehicle_repairs: "car-repair",
  vehicle_insurance: "airport-shuttle",
  contract_labor: "engineering",
  disposal: "recycling",
  phone: "smartphone",
  insurance: "verified-user",
  advertising: "campaign",
  fees: "credit-card",
  office: "laptop",
  equipment: "precision-manufacturing",
  equipment_rental: "construction",
  equipment_repairs: "home-repair-service",
  rent: "warehouse",
  licenses: "badge",
  professional: "gavel",
  interest: "percent",
  travel: "luggage",
  meals: "restaurant",
  other: "receipt",
};
