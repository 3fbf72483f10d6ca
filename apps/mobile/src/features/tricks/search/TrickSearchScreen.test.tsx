import { screen, userEvent, within } from "@testing-library/react-native";

import { buildMark, buildProfile } from "../../../../test/builders";
import { pressButton } from "../../../../test/interactions";
import { renderApp } from "../../../../test/renderApp";

async function searchKiteTricks(query) {
  const app = await renderApp({ profile: buildProfile({ sports: ["kite", "surf"] }) });
  await app.navigate("TrickSearch", { sport: "kite" });
  await userEvent.paste(screen.getByLabelText("Search tricks"), query);
  return app;
}

describe("TrickSearchScreen", () => {
  it("opens the detail of a result", async () => {
    const app = await searchKiteTricks("BACK-ROLL");

    await userEvent.press(await screen.findByText("Back roll"));

    expect(app.navigation.getCurrentRoute().params).toEqual({ trickId: "kite-back-roll" });
  });

  it("lists a trick that is up next first while the query is blank", async () => {
    const app = await renderApp({ marks: [buildMark("kite-wind-window-control")] });

    await app.navigate("TrickSearch", { sport: "kite" });

    const [firstRow] = await screen.findAllByRole("button", { name: /^Grom · / });
    expect(within(firstRow).getByText("Up next")).toBeOnTheScreen();
  });

  it("names a query that matches nothing", async () => {
    await searchKiteTricks(" <b>skateboard ");

    expect(await screen.findByText(/Nothing is called “<b>skateboard”/)).toBeOnTheScreen();
  });

  it("offers the rider's other sports when one has no match", async () => {
    await searchKiteTricks("hang ten");

    await pressButton("Search all your sports");

    expect(await screen.findByText("Hang ten")).toBeOnTheScreen();
  });
});
