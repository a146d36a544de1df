import { act, waitFor } from "@testing-library/react-native";

import { buildTestRide, saveTestRide } from "../../../../test/memory/testRides";
import { renderAccountHook } from "../../../../test/mobile/renderAccountHook";
import { createSignedInPhone } from "../../../../test/mobile/renderApp";
import { buildJsonResponse, createTestNetwork } from "../../../../test/sync/testNetwork";
import { mergeRemoteRecords } from "../repositories/records/remoteRecords";
import { useRideTrack } from "./useRideTrack";

/** Opens, offline, a ride that was pulled without its track. */
async function openPulledRide() {
  const { id, ride, chunks } = buildTestRide({ pointCount: 10 });
  const version = { updatedAt: 1, deleted: false };
  const chunk = { ...version, type: "trackChunk", id: "chunk", data: { rideId: id, chunkIndex: 0, ...chunks[0] } };
  const network = createTestNetwork("https://api.invalid");
  network.intercept("", async () => buildJsonResponse({ chunks: [chunk], nextChunkIndex: null }));
  const { services, account } = await createSignedInPhone({ httpClient: network.httpClient });
  await account.database.runTransaction((transaction) =>
    mergeRemoteRecords(transaction, [{ ...version, type: "ride", id, data: { ...ride, chunkCount: 1 } }]),
  );
  services.network.setOnline(false);
  return { services, track: await renderAccountHook(services, () => useRideTrack(id)) };
}

it("reads a stored track offline", async () => {
  const phone = await createSignedInPhone();
  phone.services.network.setOnline(false);
  const { id } = await saveTestRide(phone, { pointCount: 10 });
  const track = await renderAccountHook(phone.services, () => useRideTrack(id));
  await waitFor(() => expect(track.current.points).toHaveLength(10));
});

it("is unavailable offline when the track is not on this phone", async () => {
  const { track } = await openPulledRide();
  await waitFor(() => expect(track.current.status).toBe("unavailable"));
});

it("downloads the track after a reconnection", async () => {
  const { services, track } = await openPulledRide();
  await act(() => services.network.setOnline(true));
  await waitFor(() => expect(track.current.points).toHaveLength(10));
});
