import {
  createDecimalSchema,
  createIntegerSchema,
  createMoneySchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  makeOptional,
  percentSchema,
  phoneSchema,
  timeSchema,
} from "../fields";

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe("createTextSchema", () => {
  const schema = createTextSchema({ maxLength: 5, requiredMessage: "Enter a name." });

  it("trims the text", () => {
    expect(schema.parse("  Dana ")).toBe("Dana");
  });

  it("treats whitespace as blank", () => {
    expect(getErrorMessage(schema, "   ")).toBe("Enter a name.");
  });

  it("names the limit when the text is too long", () => {
    expect(getErrorMessage(schema, "Dana Ruiz")).toBe("Shorten this to 5 characters or fewer.");
  });
});

describe("makeOptional", () => {
  const schema = makeOptional(createMoneySchema());

  it("converts blank text to undefined", () => {
    expect(schema.parse("  ")).toBeUndefined();
  });

  it("keeps a zero", () => {
    expect(schema.parse("0")).toBe(0);
  });

  it("reports the wrapped schema's error", () => {
    expect(getErrorMessage(schema, "ten")).toBe("Enter an amount like 45.50.");
  });
});

describe("createMoneySchema", () => {
  it.each([
    ["$1,250", 125000],
    ["12,50", 1250],
    [".5", 50],
  ])("converts %j to %d cents", (text, expectedCents) => {
    expect(createMoneySchema().parse(text)).toBe(expectedCents);
  });

  it.each([
    ["", "Enter an amount."],
    ["1.2.3", "Enter an amount like 45.50."],
    ["0", "Enter $0.01 or more."],
    ["10000000", "Enter $9,999,999.99 or less."],
  ])("rejects %j with %j", (text, expectedMessage) => {
    expect(getErrorMessage(createMoneySchema({ minCents: 1 }), text)).toBe(expectedMessage);
  });
});

describe("createDecimalSchema", () => {
  it("converts the text to a canonical decimal string", () => {
    expect(createDecimalSchema().parse("01,50")).toBe("1.5");
  });

  it.each([
    ["", "Enter a quantity."],
    ["two", "Enter a number like 1.5."],
    ["0", "Enter more than 0."],
    ["1000000", "Enter 999,999 or less."],
    ["0.33333", "Use 4 decimal places or fewer."],
  ])("rejects %j with %j", (text, expectedMessage) => {
    expect(getErrorMessage(createDecimalSchema(), text)).toBe(expectedMessage);
  });
});

describe("createIntegerSchema", () => {
  const schema = createIntegerSchema({ min: 1900, max: 2_000_000 });

  it("accepts grouped thousands", () => {
    expect(schema.parse("61,204")).toBe(61204);
  });

  it.each([
    ["2019.5", "Enter a whole number."],
    ["19", "Enter a number from 1900 to 2,000,000."],
  ])("rejects %j with %j", (text, expectedMessage) => {
    expect(getErrorMessage(schema, text)).toBe(expectedMessage);
  });
});

describe("percentSchema", () => {
  it.each([
    ["8.25 %", "8.25"],
    ["8,875", "8.875"],
    ["0", "0"],
  ])("converts %j to %j", (text, expectedPercent) => {
    expect(percentSchema.parse(text)).toBe(expectedPercent);
  });

  it.each(["-1", "825"])("rejects %j as out of range", (text) => {
    expect(getErrorMessage(percentSchema, text)).toBe("Enter a percentage from 0 to 100.");
  });
});

describe("emailSchema", () => {
  it("drops the space that a keyboard suggestion appends", () => {
    expect(emailSchema.parse("o'brien+shop@example.com ")).toBe("o'brien+shop@example.com");
  });

  it.each(["dana", "dana@example", "dana@example,com", "da na@example.com"])(
    "rejects %j",
    (text) => {
      expect(getErrorMessage(emailSchema, text)).toBe("Enter an e-mail like name@example.com.");
    },
  );
});

describe("phoneSchema", () => {
  it("punctuates ten bare digits", () => {
    expect(phoneSchema.parse("5125550142")).toBe("(512) 555-0142");
  });

  it.each(["(512) 555-0142", "+1 512.555.0142", "512-555-0142 ext. 12"])("keeps %j", (text) => {
    expect(phoneSchema.parse(text)).toBe(text);
  });

  it("removes the direction marks around a pasted number", () => {
    expect(phoneSchema.parse("\u202d512-555-0142\u202c")).toBe("512-555-0142");
  });

  it.each(["555", "call the office"])("rejects %j", (text) => {
    expect(getErrorMessage(phoneSchema, text)).toBe("Enter a phone number like (555) 010-0142.");
  });
});

describe("dateSchema", () => {
  it.each(["", "2027-02-30"])("rejects %j", (text) => {
    expect(getErrorMessage(dateSchema, text)).toBe("Pick a date.");
  });
});

describe("timeSchema", () => {
  it("accepts hours and minutes", () => {
    expect(timeSchema.parse("09:30")).toBe("09:30");
  });

  it("rejects a blank value", () => {
    expect(getErrorMessage(timeSchema, "")).toBe("Pick a time.");
  });
});
