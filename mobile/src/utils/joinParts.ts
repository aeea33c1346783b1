/** "Hydrant · Fire · 140 m northwest", without the parts that are missing. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
