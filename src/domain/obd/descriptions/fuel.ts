import type { CodeGroup } from "./code-group";

export const FUEL_CODES: CodeGroup[] = [
  {
    checks: [
      "Compare fuel trims at idle and at 2,500 rpm",
      "Smoke-test for vacuum and exhaust leaks",
      "Clean the airflow sensor and test fuel pressure",
    ],
    summaries: {
      P0171: "Fuel mixture too lean, bank 1",
      P0174: "Fuel mixture too lean, bank 2",
      P2096: "Lean reading after the converter, bank 1",
      P2098: "Lean reading after the converter, bank 2",
      P2177: "Runs lean above idle, bank 1",
      P2179: "Runs lean above idle, bank 2",
      P2187: "Runs lean while idling, bank 1",
      P2189: "Runs lean while idling, bank 2",
    },
  },
  {
    checks: [
      "Check for a purge valve stuck open",
      "Test fuel pressure and injector leak-down",
      "Check the air filter, airflow and coolant readings",
    ],
    summaries: {
      P0172: "Fuel mixture too rich, bank 1",
      P0175: "Fuel mixture too rich, bank 2",
      P2097: "Rich reading after the converter, bank 1",
      P2099: "Rich reading after the converter, bank 2",
      P2178: "Runs rich above idle, bank 1",
      P2188: "Runs rich while idling, bank 1",
    },
  },
  {
    checks: [
      "Read fuel trims and misfire counts",
      "Look for an intake leak near one cylinder",
      "Run injector balance and compression tests",
    ],
    summaries: {
      P0170: "Fuel correction is at its limit, bank 1",
      P0173: "Fuel correction is at its limit, bank 2",
      P219A: "Mixture is uneven between cylinders, bank 1",
      P219B: "Mixture is uneven between cylinders, bank 2",
    },
  },
  {
    checks: [
      "Compare commanded and actual fuel pressure",
      "Check the filter and the low-pressure supply",
      "Test the regulator, the sensor and their wiring",
    ],
    summaries: {
      P0087: "Fuel pressure is below target",
      P0088: "Fuel pressure is above target",
      P0089: "Fuel regulator isn't holding pressure steady",
      P008A: "Supply pump pressure is too low",
      P0090: "Fuel regulator wiring fault",
      P0093: "Pressure drop suggests a large fuel leak",
      P0190: "Fuel pressure sensor wiring fault",
      P0191: "Fuel pressure reading isn't plausible",
      P0192: "Fuel pressure sensor reads too low",
      P0193: "Fuel pressure sensor reads too high",
    },
  },
  {
    checks: [
      "Check the injector's connector and harness",
      "Compare its resistance with the others",
      "Check for power and a pulse while cranking",
    ],
    summaries: {
      P0200: "Injector wiring fault",
      P0201: "Cylinder 1 injector wiring fault",
      P0202: "Cylinder 2 injector wiring fault",
      P0203: "Cylinder 3 injector wiring fault",
      P0204: "Cylinder 4 injector wiring fault",
      P0205: "Cylinder 5 injector wiring fault",
      P0206: "Cylinder 6 injector wiring fault",
      P0207: "Cylinder 7 injector wiring fault",
      P0208: "Cylinder 8 injector wiring fault",
      P0261: "Cylinder 1 injector voltage too low",
      P0264: "Cylinder 2 injector voltage too low",
      P0267: "Cylinder 3 injector voltage too low",
      P0270: "Cylinder 4 injector voltage too low",
    },
  },
  {
    checks: [
      "Check the pump's fuse and relay",
      "Inspect the pump driver module for corrosion",
      "Measure voltage drop at the pump",
    ],
    summaries: {
      P0230: "Fuel pump relay control fault",
      P0231: "Fuel pump feed voltage too low",
      P0627: "Fuel pump control wiring is open",
    },
  },
  {
    checks: [
      "Compare the gauge with the level in live data",
      "Check the connector at the tank",
      "Measure the sender through its travel",
    ],
    summaries: {
      P0460: "Fuel gauge sender wiring fault",
      P0461: "Fuel level reading isn't plausible",
      P0462: "Fuel gauge sender voltage too low",
      P0463: "Fuel gauge sender voltage too high",
    },
  },
];
