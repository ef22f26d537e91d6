/** "a, b, …" */
export const firstTwo = <T>(items: readonly T[], nameOf: (item: T) => string): string =>
  [...items.slice(0, 2).map(nameOf), ...(items.length > 2 ? ['…'] : [])].join(', ');
