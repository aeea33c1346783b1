/** Starts an import of Fire's hydrants. */
export function postFile(
  world,
  content,
  { name = 'hydrants.csv', caller = world.fireAdmin, ...fields } = {},
) {
  const form = new FormData();
  for (const [field, value] of Object.entries({ typeId: world.types.hydrant.id, ...fields })) {
    form.append(field, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', new Blob([content]), name);
  return caller.post('/imports', form);
}

/** Resolves to the import's result. */
export async function importFile(world, content, options = {}) {
  const { id } = await postFile(world, content, options);
  await world.passTime(0);
  return world.fireAdmin.get(`/imports/${id}`);
}

export async function objectsOf(caller) {
  const { items } = await caller.get('/objects?limit=5000');
  return items.sort((a, b) => a.title.localeCompare(b.title));
}

export async function titlesOf(caller) {
  return (await objectsOf(caller)).map(({ title }) => title);
}
