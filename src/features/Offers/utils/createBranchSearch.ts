import {foldSearchText, type Branch} from '@zuckerl/contracts';

/** Returns a function that lists the branches whose name or address contains each word of a query. */
export function createBranchSearch(
  branches: Branch[],
): (query: string) => Branch[] {
  const entries = branches.map(branch => ({
    branch,
    text: foldSearchText(
      `${branch.name} ${branch.street} ${branch.postcode} ${branch.city}`,
    ),
  }));

  return query => {
    const words = foldSearchText(query).split(/[\s,]+/);
    return entries
      .filter(({text}) => words.every(word => text.includes(word)))
      .map(({branch}) => branch);
  };
}
