import type { CodeGroup } from "./code-group";

export const EMISSIONS_CODES: CodeGroup[] = [
  {
    checks: [
      "Fix any misfire or mixture code first",
      "Look for exhaust leaks near the sensors",
      "Compare the upstream and downstream O2 signals when hot",
    ],
    summaries: {
      P0420: "Catalytic converter is weak, bank 1",
      P0421: "Front catalytic converter is weak, bank 1",
      P0430: "Catalytic converter is weak, bank 2",
      P0431: "Front catalytic converter is weak, bank 2",
    },
  },
  {
    checks: [
      "Check the gas cap's seal and the filler neck",
      "Check that the purge and vent valves seal",
      "Smoke-test the EVAP system",
    ],
    summaries: {
      P0440: "Fuel vapor system fault",
      P0442: "Small fuel vapor leak",
      P0455: "Large fuel vapor leak",
      P0456: "Very small fuel vapor leak",
      P0457: "Fuel vapor leak, likely a loose gas cap",
    },
  },
  {
    checks: [
      "Check that the purge valve holds vacuum when unplugged",
      "Look for a blocked vent, filter or canister",
      "Test each valve's power and resistance",
    ],
    summaries: {
      P0441: "Vapor purge flow is wrong",
      P0443: "Purge valve wiring fault",
      P0444: "Purge valve wiring is open",
      P0445: "Purge valve wiring is shorted",
      P0446: "Canister vent is blocked or not responding",
      P0447: "Canister vent wiring is open",
      P0448: "Canister vent wiring is shorted",
      P0449: "Canister vent valve wiring fault",
      P0458: "Purge valve voltage too low",
      P0496: "Too much vapor purge flow",
      P0497: "Too little vapor purge flow",
      P0498: "Canister vent valve voltage too low",
    },
  },
  {
    checks: [
      "Read tank pressure with the gas cap off",
      "Check the wiring and hoses at the tank and canister",
    ],
    summaries: {
      P0450: "Tank pressure sensor wiring fault",
      P0451: "Tank pressure reading isn't plausible",
      P0452: "Tank pressure sensor reads too low",
      P0453: "Tank pressure sensor reads too high",
      P2401: "Vapor leak test pump voltage too low",
      P2402: "Vapor leak test pump voltage too high",
    },
  },
  {
    checks: [
      "Check the EGR valve and passages for carbon",
      "Open the valve at idle and watch the engine react",
      "Test its position sensor and wiring",
    ],
    summaries: {
      P0400: "EGR flow is wrong",
      P0401: "Too little EGR flow",
      P0402: "Too much EGR flow",
      P0403: "EGR valve wiring fault",
      P0404: "EGR valve isn't reaching its position",
      P0405: "EGR sensor reads too low",
      P0406: "EGR sensor reads too high",
      P0489: "EGR valve control voltage too low",
    },
  },
  {
    checks: [
      "Check the air pump's fuse and relay",
      "Look for water in the pump and hoses",
      "Check that the valves open and seal",
    ],
    summaries: {
      P0410: "Air injection isn't working",
      P0411: "Air injection flow is wrong",
      P0412: "Air injection valve wiring fault",
      P0418: "Air injection pump relay fault",
      P2440: "Air injection valve stuck open, bank 1",
    },
  },
  {
    checks: [
      "Read the soot load and the last regeneration",
      "Check the pressure sensor and its hoses",
      "Fix any boost, EGR or injector fault before regenerating",
    ],
    summaries: {
      P2002: "Diesel soot filter isn't trapping enough",
      P242F: "Diesel soot filter is full of ash",
      P2452: "Soot filter pressure sensor wiring fault",
      P2453: "Soot filter pressure reading isn't plausible",
      P2459: "Soot filter regenerates too often",
      P2463: "Diesel soot filter is clogged",
    },
  },
  {
    checks: [
      "Test the exhaust fluid's level and concentration",
      "Check the dosing valve for crystals",
      "Compare the two NOx sensors",
    ],
    summaries: {
      P204F: "Diesel exhaust fluid system isn't performing",
      P207F: "Diesel exhaust fluid quality is poor",
      P20E8: "Diesel exhaust fluid pressure is too low",
      P20EE: "NOx catalyst is weak, bank 1",
    },
  },
];
