import type { InspectionItem } from "@/domain/entities";

export const TREAD_DEPTH_UNIT = "/32 in";

/** The units that a custom item can be measured in. */
export const MEASUREMENT_UNITS = ["mm", TREAD_DEPTH_UNIT, "psi", "V", "°F", "%"] as const;

interface Measure {
  label: string;
  unit: (typeof MEASUREMENT_UNITS)[number];
}

interface ChecklistItem {
  name: string;
  measure?: Measure;
  /** Words in the title of a blueprint that repairs the item. Defaults to `name`. */
  repairSearch?: string;
}

const PRESSURE: Measure = { label: "Pressure", unit: "psi" };
const THICKNESS: Measure = { label: "Thickness", unit: "mm" };
const TREAD_DEPTH: Measure = { label: "Tread depth", unit: TREAD_DEPTH_UNIT };
const VOLTAGE: Measure = { label: "Voltage", unit: "V" };

/** In walk-around order. Stored items are identified by name, so each name is unique. */
const CHECKLIST: Record<string, ChecklistItem[]> = {
  "Lights and cabin": [
    { name: "Warning lights", repairSearch: "light diagnos" },
    { name: "Headlights", repairSearch: "headlight replace" },
    { name: "Brake and turn lights" },
    { name: "Wipers and washers", repairSearch: "wiper blade" },
    { name: "Glass and mirrors" },
    { name: "Horn" },
    { name: "Seat belts" },
    { name: "Heat and A/C", measure: { label: "Vent temperature", unit: "°F" } },
    { name: "Cabin air filter", repairSearch: "cabin filter" },
  ],
  Fluids: [
    { name: "Engine oil", repairSearch: "oil filter change" },
    { name: "Coolant", repairSearch: "coolant fill" },
    { name: "Brake fluid", measure: { label: "Moisture", unit: "%" } },
    { name: "Transmission fluid" },
    { name: "Power steering fluid" },
    { name: "Washer fluid" },
  ],
  "Under the hood": [
    { name: "Battery", measure: VOLTAGE, repairSearch: "battery replace" },
    { name: "Charging system", measure: VOLTAGE, repairSearch: "alternator" },
    { name: "Drive belt", repairSearch: "serpentine belt" },
    { name: "Hoses and radiator" },
    { name: "Engine air filter" },
  ],
  Tires: [
    { name: "Left front tire", measure: TREAD_DEPTH },
    { name: "Right front tire", measure: TREAD_DEPTH },
    { name: "Right rear tire", measure: TREAD_DEPTH },
    { name: "Left rear tire", measure: TREAD_DEPTH },
    { name: "Tire pressure", measure: PRESSURE, repairSearch: "tire inflation" },
    { name: "Wear pattern", repairSearch: "tire rotation" },
    { name: "Spare tire", measure: PRESSURE },
  ],
  Brakes: [
    { name: "Front pads", measure: THICKNESS, repairSearch: "front pad" },
    { name: "Front rotors", measure: THICKNESS, repairSearch: "front rotor" },
    { name: "Rear pads or shoes", measure: THICKNESS, repairSearch: "rear pad" },
    { name: "Rear rotors or drums", measure: THICKNESS, repairSearch: "rear rotor" },
    { name: "Brake lines and hoses" },
    { name: "Parking brake" },
  ],
  "Under the vehicle": [
    { name: "Shocks and struts" },
    { name: "Ball joints and bushings" },
    { name: "Steering linkage" },
    { name: "Axles and CV boots" },
    { name: "Exhaust" },
    { name: "Fluid leaks" },
    { name: "Frame and underbody" },
  ],
};

export function createChecklistItems(): InspectionItem[] {
  return Object.entries(CHECKLIST).flatMap(([section, items]) =>
    items.map(({ name, measure }) => ({
      section,
      name,
      measurementUnit: measure?.unit,
      photoIds: [],
    })),
  );
}

export const CUSTOM_SECTION = "Other";
export const CHECKLIST_SECTIONS = [CUSTOM_SECTION, ...Object.keys(CHECKLIST)];

/** Returns undefined for the name of a custom item. */
export function findChecklistItem(itemName: string): ChecklistItem | undefined {
  return Object.values(CHECKLIST)
    .flat()
    .find(({ name }) => name === itemName);
}
