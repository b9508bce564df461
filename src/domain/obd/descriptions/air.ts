import type { CodeGroup } from "./code-group";

export const AIR_CODES: CodeGroup[] = [
  {
    checks: [
      "Look for a split or loose intake boot",
      "Check the air filter and clean the airflow sensor",
      "Compare grams per second at idle with engine size",
    ],
    summaries: {
      P0100: "Airflow sensor wiring fault",
      P0101: "Airflow reading isn't plausible",
      P0102: "Airflow sensor reads too low",
      P0103: "Airflow sensor reads too high",
      P0104: "Airflow signal cuts in and out",
      P0068: "Airflow doesn't match throttle opening",
    },
  },
  {
    checks: [
      "Check the sensor's hose, port and connector",
      "Compare its reading with air pressure, engine off",
      "Test the 5 V supply and ground",
    ],
    summaries: {
      P0105: "Manifold pressure sensor wiring fault",
      P0106: "Manifold pressure reading isn't plausible",
      P0107: "Manifold pressure sensor reads too low",
      P0108: "Manifold pressure sensor reads too high",
      P0069: "Manifold and outside air pressures disagree",
      P2227: "Outside air pressure reading isn't plausible",
    },
  },
  {
    checks: [
      "Make sure the sensor is plugged in",
      "Compare it with coolant temperature on a cold engine",
      "Measure its resistance and check the wiring",
    ],
    summaries: {
      P0071: "Outside temperature reading isn't plausible",
      P0072: "Outside temperature sensor voltage too low",
      P0073: "Outside temperature sensor voltage too high",
      P0110: "Intake temperature sensor wiring fault",
      P0111: "Intake temperature reading isn't plausible",
      P0112: "Intake temperature sensor voltage too low",
      P0113: "Intake temperature sensor voltage too high",
    },
  },
  {
    checks: [
      "Check the throttle and pedal connectors for loose pins",
      "Sweep the pedal slowly and watch for dropouts",
      "Test the 5 V supply and ground",
    ],
    summaries: {
      P0120: "Throttle sensor A wiring fault",
      P0121: "Throttle sensor A reading isn't plausible",
      P0122: "Throttle sensor A reads too low",
      P0123: "Throttle sensor A reads too high",
      P0220: "Throttle sensor B wiring fault",
      P0221: "Throttle sensor B reading isn't plausible",
      P0222: "Throttle sensor B reads too low",
      P0223: "Throttle sensor B reads too high",
      P2122: "Gas pedal sensor D reads too low",
      P2123: "Gas pedal sensor D reads too high",
      P2127: "Gas pedal sensor E reads too low",
      P2128: "Gas pedal sensor E reads too high",
      P2135: "The two throttle sensors disagree",
      P2138: "The two gas pedal sensors disagree",
    },
  },
  {
    checks: [
      "Look for carbon or binding at the throttle plate",
      "Check battery voltage and the throttle connector",
      "Run the throttle relearn",
    ],
    summaries: {
      P2100: "Throttle motor wiring is open",
      P2101: "Throttle motor isn't following commands",
      P2106: "Throttle fault has limited engine power",
      P2110: "Throttle fault has limited engine speed",
      P2111: "Throttle plate sticks open",
      P2112: "Throttle plate sticks closed",
      P2118: "Throttle motor draws the wrong current",
      P2119: "Throttle plate isn't where it should be",
      P2176: "Throttle needs its idle position relearned",
    },
  },
  {
    checks: [
      "Smoke-test the intake and PCV hoses",
      "Clean the throttle body and idle passage",
      "Run the idle relearn",
    ],
    summaries: {
      P0505: "Idle speed can't be controlled",
      P0506: "Idle is too slow",
      P0507: "Idle is too fast",
      P050A: "Idle speed is off on a cold start",
      P0511: "Idle air valve wiring fault",
      P2279: "Air is leaking into the intake",
    },
  },
  {
    checks: [
      "Pressure-test the charge pipes and intercooler",
      "Check that the wastegate or vanes move freely",
      "Test the boost solenoid, bypass valve and sensor",
    ],
    summaries: {
      P0045: "Boost control solenoid wiring is open",
      P0234: "Too much boost",
      P0236: "Boost reading isn't plausible",
      P0237: "Boost sensor reads too low",
      P0238: "Boost sensor reads too high",
      P0243: "Wastegate solenoid fault",
      P0299: "Not enough boost",
      P2261: "Boost bypass valve is sticking or leaking",
      P2263: "Boost system isn't performing",
    },
  },
  {
    checks: [
      "Look for a broken runner linkage",
      "Check the actuator's vacuum or power supply",
      "Check the flaps for carbon",
    ],
    summaries: {
      P2004: "Intake flaps stuck open, bank 1",
      P2006: "Intake flaps stuck closed, bank 1",
      P2008: "Intake flap actuator wiring is open, bank 1",
      P2015: "Intake flap position isn't plausible, bank 1",
    },
  },
];
