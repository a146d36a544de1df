import { type EventOptions, seedEvent } from "../../dev/seed/seedEvent";
import { signUp } from "../httpSession";
import { setUpSyncSuite } from "./syncSuite";

/** Runs a Go server for the calling test file, with helpers that put a rider's phone and an event on it. */
export function setUpEventSuite() {
  const suite = setUpSyncSuite();

  /** The event is live, and the phone has cached it. */
  async function setUpEvent(options?: EventOptions) {
    const organiser = await signUp(suite.getServer().url, { displayName: "Club" });
    const event = await seedEvent(organiser, options);
    const { phone, credentials, addPhone } = await suite.signUpPhone();
    phone.services.clock.setTime(Date.now());
    const [track] = event.tracks;
    const [category, otherCategory] = event.categories;
    const [checkpoint] = event.checkpoints;
    if (!track || !category || !otherCategory || !checkpoint) {
      throw new Error("options must give the event a track, a checkpoint and two categories");
    }
    return { phone, credentials, addPhone, organiser, event, track, category, otherCategory, checkpoint };
  }

  async function setUpJoinedEvent(options?: EventOptions) {
    const context = await setUpEvent(options);
    await context.phone.account.participations.joinEvent(context.event.id, context.category.id);
    await context.phone.sync();
    context.phone.network.clearRequests();
    return context;
  }

  return { ...suite, setUpEvent, setUpJoinedEvent };
}
