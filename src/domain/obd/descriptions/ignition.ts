import type { CodeGroup } from "./code-group";

export const IGNITION_CODES: CodeGroup[] = [
  {
    checks: [
      "Read misfire counts and fuel trims",
      "Inspect the plugs and look for vacuum leaks",
      "Test fuel pressure and compression",
    ],
    summaries: {
      P0300: "Misfire on several or changing cylinders",
      P0313: "Misfire while low on fuel",
      P0316: "Misfire right after starting",
    },
  },
  {
    checks: [
      "Swap the coil and plug with another cylinder's and see if the misfire follows",
      "Check that cylinder's injector",
      "Test compression and leak-down",
    ],
    summaries: {
      P0301: "Cylinder 1 misfire",
      P0302: "Cylinder 2 misfire",
      P0303: "Cylinder 3 misfire",
      P0304: "Cylinder 4 misfire",
      P0305: "Cylinder 5 misfire",
      P0306: "Cylinder 6 misfire",
      P0307: "Cylinder 7 misfire",
      P0308: "Cylinder 8 misfire",
      P0309: "Cylinder 9 misfire",
      P0310: "Cylinder 10 misfire",
    },
  },
  {
    checks: [
      "Check the coil's connector and power feed",
      "Swap the coil and see if the code follows",
      "Check the driver signal from the computer",
    ],
    summaries: {
      P0351: "Coil A or its wiring has failed",
      P0352: "Coil B or its wiring has failed",
      P0353: "Coil C or its wiring has failed",
      P0354: "Coil D or its wiring has failed",
      P0355: "Coil E or its wiring has failed",
      P0356: "Coil F or its wiring has failed",
      P0357: "Coil G or its wiring has failed",
      P0358: "Coil H or its wiring has failed",
    },
  },
  {
    checks: [
      "Look for chewed or corroded sensor wiring",
      "Listen for real engine knock",
      "Check the sensor's resistance and torque",
    ],
    summaries: {
      P0324: "Knock control isn't working",
      P0325: "Knock sensor wiring fault, bank 1",
      P0326: "Knock signal isn't plausible, bank 1",
      P0327: "Knock signal too weak, bank 1",
      P0328: "Knock signal too strong, bank 1",
      P0330: "Knock sensor wiring fault, bank 2",
      P0332: "Knock signal too weak, bank 2",
      P0333: "Knock signal too strong, bank 2",
    },
  },
  {
    checks: [
      "Watch for an rpm reading while cranking",
      "Check the sensor's wiring, gap and tone wheel",
      "Run the crank relearn after any repair",
    ],
    summaries: {
      P0315: "Crank sensor needs a relearn",
      P0320: "Engine speed signal fault",
      P0335: "Crank sensor signal is missing",
      P0336: "Crank sensor signal is erratic",
      P0339: "Crank sensor signal cuts in and out",
    },
  },
  {
    checks: [
      "Check the connector for oil and damage",
      "Scope the cam signal against the crank signal",
      "Check the mechanical timing",
    ],
    summaries: {
      P0340: "Cam sensor signal is missing, bank 1",
      P0341: "Cam sensor signal is erratic, bank 1",
      P0342: "Cam sensor voltage too low, bank 1",
      P0343: "Cam sensor voltage too high, bank 1",
      P0344: "Cam sensor signal cuts in and out, bank 1",
      P0345: "Cam sensor signal is missing, bank 2",
      P0346: "Cam sensor signal is erratic, bank 2",
      P0365: "Exhaust cam sensor signal is missing, bank 1",
      P0366: "Exhaust cam sensor signal is erratic, bank 1",
    },
  },
  {
    checks: [
      "Measure each glow plug's resistance",
      "Check the harness and the module's power feed",
    ],
    summaries: {
      P0380: "Glow plug heating fault",
      P0670: "Glow plug module wiring fault",
      P0671: "Glow plug 1 or its wiring is open",
      P0672: "Glow plug 2 or its wiring is open",
      P0673: "Glow plug 3 or its wiring is open",
      P0674: "Glow plug 4 or its wiring is open",
    },
  },
];
