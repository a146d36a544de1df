import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";

export function useProfile() {
  const { profile, history } = useAccount();
  return useDatabaseQuery({
    queryKey: ["profileWithTotals"],
    tables: ["profiles", "rides"],
    queryFn: async () => ({ displayName: await profile.getDisplayName(), totals: await history.getTotals() }),
  });
}
