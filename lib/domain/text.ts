export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the first letters of the first two words: "MR" for "Mariana Robles Vega". */
export function getInitials(fullName: string): string {
  const words = fullName.trim().split(/\s+/).slice(0, 2);

  return words.map((word) => word.charAt(0).toUpperCase()).join('');
}
