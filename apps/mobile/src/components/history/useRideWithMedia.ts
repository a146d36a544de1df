import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { MEDIA_TABLES } from "../../repositories/mediaRepository";
import { RIDE_TABLES } from "../../repositories/rideRepository";

/** `data` is null once the ride has been deleted, on this phone or another. */
export function useRideWithMedia(rideId: string) {
  const account = useAccount();
  return useDatabaseQuery({
    queryKey: ["rideWithMedia", rideId],
    tables: [...RIDE_TABLES, ...MEDIA_TABLES],
    async queryFn() {
      const ride = await account.rides.getRide(rideId);
      return ride && { ride, media: await account.media.listMedia(rideId) };
    },
  });
}
