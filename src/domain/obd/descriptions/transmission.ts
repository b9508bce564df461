import type { CodeGroup } from "./code-group";

export const TRANSMISSION_CODES: CodeGroup[] = [
  {
    checks: ["Read the transmission module's own codes", "Check its power, grounds and connector"],
    summaries: {
      P0700: "Transmission module has stored a fault",
      P0701: "Transmission controls aren't performing",
      P0702: "Transmission controls have an electrical fault",
    },
  },
  {
    checks: [
      "Compare the gear in live data with the lever",
      "Adjust the shift cable and range switch",
      "Check the connector for water",
    ],
    summaries: {
      P0705: "Gear selector switch wiring fault",
      P0706: "Gear selector position isn't plausible",
      P0708: "Gear selector switch voltage too high",
      P0850: "Park and neutral switch wiring fault",
    },
  },
  {
    checks: [
      "Compare fluid and coolant temperatures when cold",
      "Check the fluid level, cooler and case connector",
    ],
    summaries: {
      P0218: "Transmission overheated",
      P0711: "Transmission temperature reading isn't plausible",
      P0712: "Transmission temperature sensor voltage too low",
      P0713: "Transmission temperature sensor voltage too high",
    },
  },
  {
    checks: [
      "Watch the speed signals on a road test",
      "Check the sensor's tip for metal and its wiring for damage",
    ],
    summaries: {
      P0500: "Road speed signal is missing",
      P0501: "Road speed reading isn't plausible",
      P0715: "Input shaft speed sensor wiring fault",
      P0716: "Input shaft speed isn't plausible",
      P0717: "Input shaft speed signal is missing",
      P0720: "Output shaft speed sensor wiring fault",
      P0721: "Output shaft speed isn't plausible",
      P0722: "Output shaft speed signal is missing",
    },
  },
  {
    checks: [
      "Check the fluid's level and condition",
      "Compare input and output speeds for slip",
      "Test line pressure",
    ],
    summaries: {
      P0730: "Transmission slips or is in the wrong gear",
      P0731: "Slip or wrong ratio in first gear",
      P0732: "Slip or wrong ratio in second gear",
      P0733: "Slip or wrong ratio in third gear",
      P0734: "Slip or wrong ratio in fourth gear",
      P0735: "Slip or wrong ratio in fifth gear",
      P0741: "Converter lockup slips or won't engage",
      P0742: "Converter lockup won't release",
      P0868: "Transmission line pressure is too low",
    },
  },
  {
    checks: [
      "Check the fluid's level and condition",
      "Check the case connector for fluid and bent pins",
      "Measure the solenoid or switch from the connector",
    ],
    summaries: {
      P0740: "Converter lockup solenoid wiring is open",
      P0743: "Converter lockup solenoid electrical fault",
      P0744: "Converter lockup cuts in and out",
      P0746: "Pressure solenoid A is weak or stuck off",
      P0748: "Pressure solenoid A wiring fault",
      P0750: "Shift solenoid A isn't working",
      P0751: "Shift solenoid A is weak or stuck off",
      P0753: "Shift solenoid A wiring fault",
      P0755: "Shift solenoid B isn't working",
      P0756: "Shift solenoid B is weak or stuck off",
      P0758: "Shift solenoid B wiring fault",
      P0776: "Pressure solenoid B is weak or stuck off",
      P0841: "Transmission pressure switch A isn't plausible",
      P0847: "Transmission pressure switch B reads too low",
      P2714: "Pressure solenoid D is weak or stuck off",
    },
  },
];
