import { screen, waitFor } from "@testing-library/react-native";

import { createMemoryServices } from "../../../../../test/memory/memoryServices";
import { TEST_USER } from "../../../../../test/memory/testAccount";
import { saveTestRide } from "../../../../../test/memory/testRides";
import {
  createSignedInPhone,
  fillField,
  pressButton,
  renderApp,
  selectTab,
} from "../../../../../test/mobile/renderApp";
import { createStubServer } from "../../../../../test/mobile/stubServer";

async function launchSignedOut() {
  const server = createStubServer();
  await renderApp(createMemoryServices(server));
  return server;
}

async function submitCredentials(buttonName: string, { email = TEST_USER.email, password = "correct horse" } = {}) {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton(buttonName);
}

describe("sign in", () => {
  it("leads to the Ride tab", async () => {
    await launchSignedOut();

    await submitCredentials("Sign in");

    expect(await screen.findByRole("tab", { name: "Ride" })).toBeSelected();
  });

  it("refuses a malformed email without a request", async () => {
    const server = await launchSignedOut();

    await submitCredentials("Sign in", { email: "rider" });

    expect(await screen.findByText("Enter an email address like name@example.com")).toBeOnTheScreen();
    expect(server.listRequests()).toEqual([]);
  });

  it("reports wrong credentials and keeps the typed email", async () => {
    const server = await launchSignedOut();
    server.stubError("POST /auth/login", 401, "invalid_credentials");

    await submitCredentials("Sign in");

    expect(await screen.findByText(/email and password don't match/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(TEST_USER.email);
  });

  it("says that it needs a connection", async () => {
    await renderApp(createMemoryServices());

    await submitCredentials("Sign in");

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  it("reveals the password on request", async () => {
    await launchSignedOut();

    await pressButton("Show password");

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });
});

describe("sign up", () => {
  it("needs no name", async () => {
    await launchSignedOut();
    await pressButton("Create an account");

    await submitCredentials("Create account");

    expect(await screen.findByRole("tab", { name: "Ride" })).toBeSelected();
  });

  it("starts with the email typed on Sign in", async () => {
    await launchSignedOut();
    await fillField("Email", TEST_USER.email);

    await pressButton("Create an account");

    await screen.findByLabelText("Name (optional)");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(TEST_USER.email);
  });

  it("refuses a password under 8 characters", async () => {
    await launchSignedOut();
    await pressButton("Create an account");

    await submitCredentials("Create account", { password: "1234567" });

    expect(await screen.findByText("Use at least 8 characters")).toBeOnTheScreen();
  });

  it("reports an email that already has an account", async () => {
    const server = await launchSignedOut();
    server.stubError("POST /auth/signup", 409, "email_taken");
    await pressButton("Create an account");

    await submitCredentials("Create account");

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});

describe("after a 401", () => {
  async function launchWithExpiredSession() {
    const server = createStubServer();
    server.stubError("", 401, "unauthorized");
    const phone = await createSignedInPhone(server);
    await saveTestRide(phone);
    await renderApp(phone.services);
    await screen.findByRole("button", { name: "Continue offline" });
    return server;
  }

  it("asks for the password of the same account", async () => {
    await launchWithExpiredSession();

    expect(screen.getByLabelText("Email")).toHaveDisplayValue(TEST_USER.email);
  });

  it("keeps local rides available through Continue offline", async () => {
    await launchWithExpiredSession();

    await pressButton("Continue offline");
    await selectTab("History");

    expect(await screen.findByRole("button", { name: /^Pine Ridge loop.*On this phone$/ })).toBeOnTheScreen();
  });

  it("recreates an account that the server lost under its previous id", async () => {
    const server = await launchWithExpiredSession();
    await pressButton("Create an account");

    await submitCredentials("Create account");

    await waitFor(() => expect(server.listRequests("POST /auth/signup")[0]?.config.data).toContain(TEST_USER.id));
  });

  it("returns to Sign in from Profile", async () => {
    await launchWithExpiredSession();
    await pressButton("Continue offline");

    await selectTab("Profile");
    await pressButton("Sign in");

    expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
  });
});
