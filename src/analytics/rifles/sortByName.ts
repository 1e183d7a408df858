const nameCollator = new Intl.Collator("en", { numeric: true });

export const sortByName = <Named extends { name: string }>(records: Iterable<Named>): Named[] =>
  [...records].sort((first, second) => nameCollator.compare(first.name, second.name));
