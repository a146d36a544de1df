import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import { Card } from "../common/Card";
import { Divider } from "../common/Divider";
import { ListRow } from "../common/ListRow";
import { DeleteAccountDialog } from "./DeleteAccountDialog";
import { SignOutDialog } from "./SignOutDialog";

export function AccountCard() {
  const [dialog, setDialog] = useState<"signOut" | "deleteAccount" | null>(null);
  const closeDialog = () => setDialog(null);
  return (
    <Card padding="none">
      <ListRow title="Sign out" icon={LogOut} onPress={() => setDialog("signOut")} />
      <Divider className="mx-4" />
      <ListRow title="Delete account" icon={Trash} isDestructive onPress={() => setDialog("deleteAccount")} />
      {dialog === "signOut" && <SignOutDialog onClose={closeDialog} />}
      {dialog === "deleteAccount" && <DeleteAccountDialog onClose={closeDialog} />}
    </Card>
  );
}
