/** For each field, the headings that it goes by besides its own name. */
export type Headings<Field extends string> = Record<Field, readonly string[]>;

export interface Header<Field extends string> {
  /** Rows above the header. */
  index: number;
  width: number;
  positions: Partial<Record<Field, number>>;
}

const plainHeading = (heading: string): string =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_"-]/g, '');

/** The row that names the most fields. Headings match whole, whatever their case and spacing. */
export function findHeader<Field extends string>(
  preview: string[][],
  headings: Headings<Field>,
): Header<Field> {
  const wanted = (Object.keys(headings) as Field[]).map(
    (field) => [field, [field, ...headings[field]].map(plainHeading)] as const,
  );
  let best: Header<Field> = { index: 0, width: 0, positions: {} };
  preview.forEach((cells, index) => {
    const given = cells.map(plainHeading);
    const positions: Header<Field>['positions'] = {};
    for (const [field, names] of wanted) {
      const name = names.find((candidate) => given.includes(candidate));
      if (name !== undefined) positions[field] = given.indexOf(name);
    }
    if (Object.keys(positions).length > Object.keys(best.positions).length) {
      best = { index, width: cells.length, positions };
    }
  });
  return best;
}
