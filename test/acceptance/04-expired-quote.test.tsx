import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { addDays, toLocalDate } from "@/domain/dates";
import { openQuote } from "@test/actions/quote-actions";
import { pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildQuote } from "@test/builders/quotes";

async function openExpiredQuote() {
  const expiresAt = addDays(toLocalDate(new Date()), -1);
  const { user } = await renderApp({
    seed: (tx) => createRecord(tx, "quote", buildQuote({ expiresAt })),
  });
  await openQuote(user, "Q-00001");
  return user;
}

describe("expired quote", () => {
  it("blocks the signature with a notice to extend the date", async () => {
    const user = await openExpiredQuote();

    await pressButton(user, "Capture signature");

    expect(
      await screen.findByText("Extend the date before the client signs it."),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText("Signature pad", { includeHiddenElements: true })).toBeNull();
  });

  it("opens the signature pad once the date is extended", async () => {
    const user = await openExpiredQuote();
    await pressButton(user, "Capture signature");
    await pressButton(user, "Extend date");
    await pressButton(user, "Extend quote");
    await screen.findByText(/^Total · valid until/);

    await pressButton(user, "Capture signature");

    expect(await screen.findByLabelText("Signature pad")).toBeOnTheScreen();
  });
});
