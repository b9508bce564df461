import { createLineItem } from "@/domain/billing/line-items";
import { MINUTES_PER_HOUR } from "@/domain/dates";
import type { BlueprintData } from "@/domain/entities";
import { getStarterTemplateIds } from "@/domain/maintenance/starter-maintenance-templates";
import { deriveRecordId } from "@/domain/record-ids";
import type { Settings } from "@/domain/settings";

interface StarterService {
  title: string;
  laborHours: string;
  steps: string[];
  notes: string;
}

/** Each key is part of a record id, so it must never change. */
const STARTER_SERVICES: Record<string, StarterService> = {
  "oil-change": {
    title: "Oil and filter change",
    laborHours: "0.5",
    steps: [
      "Look up oil grade and capacity",
      "Lay the spill mat and drain the oil",
      "Fit a new washer and torque the drain plug",
      "Replace the filter",
      "Fill, run and check for leaks",
      "Recheck the level and reset the oil light",
    ],
    notes: "Make sure the **old filter gasket** came off with the filter.",
  },
  "front-brakes": {
    title: "Front brake pads and rotors",
    laborHours: "1.5",
    steps: [
      "Chock the rear wheels and set the front on stands",
      "Measure the old pads and rotors",
      "Clean the hub faces and fit the rotors",
      "Grease the slide pins, fit pads and hardware",
      "Torque the brackets, calipers and wheels",
      "Pump the pedal firm and check the fluid",
      "Bed in and road test",
    ],
    notes:
      "- Hang the caliper from a hook, never from its hose.\n- **Pump the pedal before the vehicle moves.**",
  },
  "rear-brakes": {
    title: "Rear brake pads and rotors",
    laborHours: "1.5",
    steps: [
      "Chock the front wheels and set the rear on stands",
      "Release the parking brake and retract the pistons",
      "Clean the hub faces and fit the rotors",
      "Grease the slide pins, fit pads and hardware",
      "Torque the brackets, calipers and wheels",
      "Pump the pedal firm and test the parking brake",
      "Bed in and road test",
    ],
    notes: "Put an electric parking brake in **service mode** before you retract the pistons.",
  },
  "brake-fluid": {
    title: "Brake fluid flush",
    laborHours: "1",
    steps: [
      "Check the fluid type on the reservoir cap",
      "Draw out the old fluid and refill the reservoir",
      "Bleed each wheel in the maker's order",
      "Top off and check the bleeders for leaks",
      "Confirm a firm pedal and road test",
    ],
    notes: "- Keep the reservoir from running dry.\n- Rinse any spill off the paint right away.",
  },
  battery: {
    title: "Battery replacement",
    laborHours: "0.5",
    steps: [
      "Test the old battery",
      "Disconnect negative first, then positive",
      "Clean the tray and terminals",
      "Secure the new battery and connect positive first",
      "Check the charging voltage",
      "Reset the clock and the auto windows",
    ],
    notes:
      "- Replace AGM with AGM.\n- Some vehicles need the battery **registered** with a scan tool.\n- Keep the old one for the core refund.",
  },
  alternator: {
    title: "Alternator replacement",
    laborHours: "2",
    steps: [
      "Confirm low output and rule out the cables",
      "Disconnect the battery",
      "Take off the belt and the alternator",
      "Check the belt, tensioner and idlers",
      "Fit the new alternator and the belt",
      "Reconnect and test output under load",
    ],
    notes: "**Charge the battery first.** A flat one can overwork a new alternator.",
  },
  starter: {
    title: "Starter replacement",
    laborHours: "1.5",
    steps: [
      "Test the battery and the voltage drop to the starter",
      "Disconnect the battery",
      "Remove the starter and check the flywheel teeth",
      "Fit the new starter and clean its connections",
      "Reconnect and start three times",
    ],
    notes: "Put back any shims and heat shields. Keep the old starter for the core refund.",
  },
  "spark-plugs": {
    title: "Spark plug replacement",
    laborHours: "1",
    steps: [
      "Let the engine cool and pull the coils",
      "Blow out the wells and remove the plugs",
      "Check the old plugs and boots for oil or fouling",
      "Check the gap, start by hand and torque",
      "Refit the coils and check for misfires",
    ],
    notes: "Priced for a four-cylinder. Add time if the intake has to come off.",
  },
  coolant: {
    title: "Coolant drain and fill",
    laborHours: "1",
    steps: [
      "Let the engine cool and pressure test the system",
      "Drain into a sealed container",
      "Check the hoses, clamps and cap",
      "Fill with the specified coolant and bleed the air",
      "Warm up, then check the heater, fans and level",
    ],
    notes: "**Never open a hot system.** Coolant poisons pets, so leave none on the driveway.",
  },
  "serpentine-belt": {
    title: "Serpentine belt replacement",
    laborHours: "0.75",
    steps: [
      "Take a photo of the belt routing",
      "Release the tensioner and remove the belt",
      "Spin each pulley and feel for play",
      "Fit the new belt and check every groove",
      "Run the engine and watch the belt track",
    ],
    notes: "Fix any oil or coolant leak onto the belt first, or the new one will squeal too.",
  },
  "tire-rotation": {
    title: "Tire rotation",
    laborHours: "0.5",
    steps: [
      "Measure the tread on all four tires",
      "Set the vehicle on stands and rotate",
      "Look over the brakes while the wheels are off",
      "Torque the lug nuts in a star pattern",
      "Set the pressures and relearn the sensors",
    ],
    notes: "Ask for the **wheel lock key** first. Directional tires stay on their own side.",
  },
  "check-engine": {
    title: "Check engine light diagnosis",
    laborHours: "1",
    steps: [
      "Ask when the light came on and what changed",
      "Read the codes and save the freeze frame",
      "Look up service bulletins",
      "Inspect the wiring, hoses and fluids",
      "Test the suspect part or circuit",
      "Write up the cause and quote the repair",
    ],
    notes: "Clearing codes also resets the **emissions monitors**. Ask if an inspection is due.",
  },
};

function deriveStarterId(key: string): string {
  return deriveRecordId("blueprint", key);
}

export const STARTER_BLUEPRINT_IDS = Object.keys(STARTER_SERVICES).map(deriveStarterId);

/** Prices labor at the rate in `settings`. There are no part lines, as parts vary by vehicle. */
export function buildStarterBlueprints(settings: Settings): { id: string; data: BlueprintData }[] {
  return Object.entries(STARTER_SERVICES).map(([key, { title, laborHours, steps, notes }]) => ({
    id: deriveStarterId(key),
    data: {
      title,
      steps,
      notesHtml: notes,
      lineItems: [{ ...createLineItem("labor", settings), description: title, qty: laborHours }],
      maintenanceTemplateIds: getStarterTemplateIds(key),
      durationMinutes: Number(laborHours) * MINUTES_PER_HOUR,
    },
  }));
}
