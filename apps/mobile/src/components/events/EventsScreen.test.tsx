import { screen } from "@testing-library/react-native";

import { createSignedInPhone, pressButton, renderApp, selectTab } from "../../../../../test/mobile/renderApp";
import { buildEventDetail, createEventStubServer } from "../../../../../test/mobile/stubEvents";

async function createPhone() {
  const server = createEventStubServer(buildEventDetail());
  const { services } = await createSignedInPhone(server);
  return { server, services };
}

describe("before the list has been fetched", () => {
  it("says that the phone is offline", async () => {
    const { services } = await createPhone();
    services.network.setOnline(false);
    await renderApp(services);

    await selectTab("Events");

    expect(await screen.findByText(/^Connect once to see what's coming up/)).toBeOnTheScreen();
  });

  it("shows progress until the response arrives", async () => {
    const { server, services } = await createPhone();
    const response = server.holdResponse("GET /events");
    await renderApp(services);
    await selectTab("Events");
    await screen.findByText("Looking for events");

    response.release();

    expect(await screen.findByRole("button", { name: /^High Country Rally/ })).toBeOnTheScreen();
  });

  it("offers a retry after a server failure", async () => {
    const { server, services } = await createPhone();
    const restoreServer = server.stubError("GET /events", 503, "unavailable");
    await renderApp(services);
    await selectTab("Events");
    await screen.findByText("Couldn't get events");

    restoreServer();
    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: /^High Country Rally/ })).toBeOnTheScreen();
  });

  it("asks for sign-in after the session has expired", async () => {
    const { server, services } = await createPhone();
    server.stubError("", 401, "unauthorized");
    await renderApp(services);
    await pressButton("Continue offline");

    await selectTab("Events");

    expect(await screen.findByText("Sign in to see events")).toBeOnTheScreen();
  });

  it("opens Sign in from the expired session's message", async () => {
    const { server, services } = await createPhone();
    server.stubError("", 401, "unauthorized");
    await renderApp(services);
    await pressButton("Continue offline");
    await selectTab("Events");

    await pressButton("Sign in");

    expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
  });
});
