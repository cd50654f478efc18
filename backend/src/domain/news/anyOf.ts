/** A pattern that matches any of the space-separated terms. In a term, `_` stands for an optional space. */
export const anyOf = (...lines: string[]): RegExp =>
  new RegExp(lines.join(' ').split(' ').join('|').replaceAll('_', ' ?'));
