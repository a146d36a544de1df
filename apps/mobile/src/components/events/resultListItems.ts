import type { Schemas } from "../../api/schemas";

type Category = { id: string; name: string };

export type ResultListItem<Row> =
  { kind: "category"; key: string; name: string; riderCount: number } | { kind: "result"; key: string; row: Row };

/** Flattens ranked rows into a header and rows for each category, for a FlashList. Empty categories are left out. */
export function buildResultListItems<Row extends Schemas["Result"]>(
  categories: readonly Category[],
  rows: readonly Row[],
): ResultListItem<Row>[] {
  const namesById = new Map(categories.map(({ id, name }) => [id, name]));
  const categoryIds = new Set([...namesById.keys(), ...rows.map(({ categoryId }) => categoryId)]);
  return [...categoryIds].flatMap((id): ResultListItem<Row>[] => {
    const categoryRows = rows.filter(({ categoryId }) => categoryId === id);
    if (categoryRows.length === 0) return [];
    return [
      { kind: "category", key: id, name: namesById.get(id) ?? "Removed category", riderCount: categoryRows.length },
      ...categoryRows.map((row) => ({ kind: "result" as const, key: row.riderId, row })),
    ];
  });
}
