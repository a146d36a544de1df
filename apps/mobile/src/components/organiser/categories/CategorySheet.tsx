import { nameSchema } from "@gravelnote/domain/limits";

import { useAccount } from "../../../contexts/AccountContext";
import type { Category, OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { TextEditSheet } from "../../common/TextEditSheet";

type CategorySheetProps = { event: OrganisedEvent; category: Category | null; onClose(): void };

/** Adds a category, or renames `category`. */
export function CategorySheet({ event, category, onClose }: CategorySheetProps) {
  const { categories } = useAccount().organiser;
  const otherNames = event.categories.filter(({ id }) => id !== category?.id).map(({ name }) => name.toLowerCase());
  return (
    <TextEditSheet
      title={category ? "Rename category" : "New category"}
      label="Category name"
      placeholder="Adventure twin, Enduro, Open"
      initialText={category?.name ?? ""}
      schema={nameSchema.refine((name) => !otherNames.includes(name.toLowerCase()), "Another category has that name")}
      onSave={(name) =>
        category ? categories.renameCategory(category.id, name) : categories.addCategory(event.id, name)
      }
      onClose={onClose}
    />
  );
}
