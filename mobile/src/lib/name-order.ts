let collator: Intl.Collator | undefined;

/** On Android each comparison is a JNI call, and `localeCompare` would also build a collator. */
export function compareNames(left: string, right: string): number {
  collator ??= new Intl.Collator(undefined, { numeric: true });
  return collator.compare(left, right);
}

function findInsertionIndex(sortedNames: string[], name: string): number {
  let lowIndex = 0;
  let highIndex = sortedNames.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (compareNames(sortedNames[middleIndex] ?? "", name) <= 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/**
 * Returns a function that maps each of `names` to its index in alphabetical order. It keeps the
 * previous call's order, so only new names are compared.
 */
export function createNameRanker(): (names: string[]) => Map<string, number> {
  let sortedNames: string[] = [];
  return (names) => {
    const newNames = new Set(names);
    const knownNames = sortedNames.filter((name) => newNames.delete(name));
    const segments: string[][] = [];
    let startIndex = 0;
    for (const name of [...newNames].sort(compareNames)) {
      const endIndex = findInsertionIndex(knownNames, name);
      segments.push(knownNames.slice(startIndex, endIndex), [name]);
      startIndex = endIndex;
    }
    sortedNames = [...segments.flat(), ...knownNames.slice(startIndex)];
    return new Map(sortedNames.map((name, index) => [name, index]));
  };
}
