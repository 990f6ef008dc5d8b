/** Screen heights of a long list that stay mounted. The default of 21 is too much for a cheap phone. */
export const LIST_WINDOW_SIZE = 5;
