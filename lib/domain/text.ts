const NAME_PARTICLES = ['de', 'del', 'la', 'las', 'los', 'y'];

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the first letters of the first two names: "MC" for "María del Carmen Robles". */
export function getInitials(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  const names = words.filter((word) => !NAME_PARTICLES.includes(word.toLowerCase())).slice(0, 2);

  return names.map((name) => name.charAt(0).toUpperCase()).join('');
}
