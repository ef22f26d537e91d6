/** Sizes and times hold no-break spaces, which a test cannot show. */
export const plainSpaces = text => text.replace(/[\u00a0\u202f]/g, ' ');
