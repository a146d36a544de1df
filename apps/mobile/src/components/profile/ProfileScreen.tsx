import { ErrorState } from "../common/ErrorState";
import { LoadingState } from "../common/LoadingState";
import { ScrollContent } from "../common/ScrollContent";
import { TabScreen } from "../common/TabScreen";
import { AccountCard } from "./AccountCard";
import { CommunityUpdates } from "./CommunityUpdates";
import { ProfileHeader } from "./ProfileHeader";
import { StatisticsCard } from "./StatisticsCard";
import { SyncCard } from "./SyncCard";
import { useProfile } from "./useProfile";

export function ProfileScreen() {
  const profile = useProfile();
  return (
    <TabScreen>
      <ScrollContent>
        {profile.isPending && <LoadingState label="Loading your profile" />}
        {profile.isError && <ErrorState title="Couldn't load your profile" onRetry={profile.refetch} />}
        {profile.isSuccess && (
          <>
            <ProfileHeader displayName={profile.data.displayName} />
            <StatisticsCard totals={profile.data.totals} />
          </>
        )}
        <SyncCard />
        <CommunityUpdates />
        <AccountCard />
      </ScrollContent>
    </TabScreen>
  );
}
