type Parameters = Record<string, string | number>;

export function withParameters(address: string, parameters: Parameters): string {
  const url = new URL(address);
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, String(value));
  return url.href;
}

/** Leaves alone the parameters that the address already has. */
export function withDefaults(address: string, defaults: Parameters): string {
  const missing = Object.entries(defaults).filter(([name]) => !parameterOf(address, name));
  return withParameters(address, Object.fromEntries(missing));
}

export function parameterOf(address: string, name: string): string | null {
  return new URL(address).searchParams.get(name);
}
