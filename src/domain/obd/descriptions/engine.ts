import type { CodeGroup } from "./code-group";

export const ENGINE_CODES: CodeGroup[] = [
  {
    checks: [
      "Check the oil's level, grade and condition",
      "Test the cam solenoid and clean its screen",
      "Compare commanded and actual cam angle",
    ],
    summaries: {
      P000A: "Intake cam is slow to move, bank 1",
      P000B: "Exhaust cam is slow to move, bank 1",
      P0010: "Intake cam solenoid wiring fault, bank 1",
      P0011: "Intake cam too far advanced, bank 1",
      P0012: "Intake cam too far retarded, bank 1",
      P0013: "Exhaust cam solenoid wiring fault, bank 1",
      P0014: "Exhaust cam too far advanced, bank 1",
      P0015: "Exhaust cam too far retarded, bank 1",
      P0020: "Intake cam solenoid wiring fault, bank 2",
      P0021: "Intake cam too far advanced, bank 2",
      P0022: "Intake cam too far retarded, bank 2",
      P0023: "Exhaust cam solenoid wiring fault, bank 2",
      P0024: "Exhaust cam too far advanced, bank 2",
      P0025: "Exhaust cam too far retarded, bank 2",
    },
  },
  {
    checks: [
      "Check the oil and listen for chain rattle on a cold start",
      "Scope the cam signal against the crank signal",
      "Inspect the chain or belt, tensioner and phasers",
    ],
    summaries: {
      P0008: "Engine timing has shifted, bank 1",
      P0016: "Intake cam and crank out of time, bank 1",
      P0017: "Exhaust cam and crank out of time, bank 1",
      P0018: "Intake cam and crank out of time, bank 2",
      P0019: "Exhaust cam and crank out of time, bank 2",
    },
  },
  {
    checks: [
      "Compare it with intake temperature on a cold engine",
      "Check the connector for corrosion",
      "Measure the sensor's resistance",
    ],
    summaries: {
      P0115: "Coolant sensor wiring fault",
      P0116: "Coolant temperature reading isn't plausible",
      P0117: "Coolant sensor voltage too low",
      P0118: "Coolant sensor voltage too high",
      P0119: "Coolant sensor signal cuts in and out",
    },
  },
  {
    checks: [
      "Check the coolant level with the engine cold",
      "Watch the temperature rise to see when the thermostat opens",
      "Check that the fans run only when they should",
    ],
    summaries: {
      P0125: "Engine too slow to warm up for fuel control",
      P0128: "Engine runs cold, often a stuck thermostat",
      P0217: "Engine overheated",
      P2181: "Cooling system isn't holding temperature",
    },
  },
  {
    checks: ["Check the fan's fuse and relay", "Power the fan directly and measure its draw"],
    summaries: {
      P0480: "Radiator fan 1 relay or wiring fault",
      P0481: "Radiator fan 2 relay or wiring fault",
      P0483: "Radiator fan isn't running as commanded",
    },
  },
  {
    checks: [
      "Check the oil level before running the engine",
      "Confirm the pressure with a mechanical gauge",
      "Check the sender, its screen and its wiring",
    ],
    summaries: {
      P0520: "Oil pressure sender wiring fault",
      P0521: "Oil pressure reading isn't plausible",
      P0522: "Oil pressure sender voltage too low",
      P0523: "Oil pressure sender voltage too high",
      P0524: "Oil pressure is dangerously low",
      P06DD: "Oil pump isn't switching pressure stages",
    },
  },
];
