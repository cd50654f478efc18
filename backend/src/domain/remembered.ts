const MOST_REMEMBERED = 200_000;

/** For work that every import repeats on the names, addresses and months of its districts. */
export function remembered<Value>(work: (text: string) => Value): (text: string) => Value {
  const values = new Map<string, Value>();
  return (text) => {
    let value = values.get(text);
    if (value === undefined) {
      if (values.size === MOST_REMEMBERED) values.clear();
      // A copy, since a cell keeps alive the whole chunk of the file that it was cut from.
      const own = structuredClone(text);
      values.set(own, (value = work(own)));
    }
    return value;
  };
}
