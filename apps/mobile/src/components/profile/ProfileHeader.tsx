import { displayNameSchema } from "@gravelnote/domain/limits";
import Pencil from "lucide-react-native/icons/pencil";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { View } from "react-native";

import { useAccount } from "../../contexts/AccountContext";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { TextEditSheet } from "../common/TextEditSheet";

/** Takes code points, not UTF-16 units, so that an emoji stays whole. */
function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

export function ProfileHeader({ displayName }: { displayName: string | null }) {
  const { email, profile } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View className="flex-row items-center gap-3.5 pt-2 pb-1">
      <View aria-hidden className="h-[60px] w-[60px] items-center justify-center rounded-full bg-accent">
        {displayName ? (
          <Text variant="heading" color="on-accent" numberOfLines={1}>
            {getInitials(displayName)}
          </Text>
        ) : (
          <Icon icon={User} size={28} color="on-accent" />
        )}
      </View>
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={2}>
          {displayName || "Your profile"}
        </Text>
        <Text variant="caption" color="text-muted" numberOfLines={1}>
          {email}
        </Text>
      </View>
      <IconButton icon={Pencil} label="Edit name" variant="floating" onPress={() => setIsEditing(true)} />
      {isEditing && (
        <TextEditSheet
          title="Your name"
          label="Name"
          hint="Organisers and other riders see this name in events."
          initialText={displayName ?? ""}
          schema={displayNameSchema}
          onSave={profile.setDisplayName}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}
