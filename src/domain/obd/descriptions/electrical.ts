import type { CodeGroup } from "./code-group";

export const ELECTRICAL_CODES: CodeGroup[] = [
  {
    checks: [
      "Load-test the battery and clean its terminals",
      "Measure charging voltage under load",
      "Check the belt, grounds and alternator wiring",
    ],
    summaries: {
      P0560: "Battery voltage is out of range",
      P0562: "Battery or charging voltage too low",
      P0563: "Charging voltage too high",
      P0620: "Alternator control wiring fault",
      P0622: "Alternator field wiring fault",
      P0625: "Alternator field voltage too low",
    },
  },
  {
    checks: ["Check that the brake lights work", "Adjust the switch and test both contacts"],
    summaries: {
      P0504: "The two brake switch signals disagree",
      P0571: "Brake pedal switch wiring fault",
    },
  },
  {
    checks: [
      "Test the battery and the computer's power and grounds",
      "Look for a software update before replacing anything",
    ],
    summaries: {
      P0601: "Engine computer's memory is corrupt",
      P0602: "Engine computer isn't programmed correctly",
      P0603: "Engine computer lost its learned settings",
      P0604: "Engine computer's working memory failed",
      P0605: "Engine computer's program memory failed",
      P0606: "Engine computer's processor failed its self-test",
      P0607: "Engine computer isn't performing correctly",
    },
  },
  {
    checks: [
      "Unplug the sensors on that supply one by one until 5 V returns",
      "Look for a chafed harness",
    ],
    summaries: {
      P0641: "5 V sensor supply A has failed",
      P0651: "5 V sensor supply B has failed",
    },
  },
  {
    checks: [
      "Test the battery, then the module's fuses and grounds",
      "Expect 60 ohms across port pins 6 and 14, battery disconnected",
      "Look for water or damage at the connectors",
    ],
    summaries: {
      U0001: "High-speed CAN network fault",
      U0073: "Module network has shut down",
      U0100: "Engine computer isn't answering",
      U0101: "Transmission module isn't answering",
      U0121: "ABS module isn't answering",
      U0126: "Steering angle sensor isn't answering",
      U0131: "Power steering module isn't answering",
      U0140: "Body module isn't answering",
      U0151: "Airbag module isn't answering",
      U0155: "Instrument cluster isn't answering",
      U0401: "Engine computer is sending bad data",
      U0415: "ABS module is sending bad data",
    },
  },
];
