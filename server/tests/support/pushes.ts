/** The sorted ids of those who got a push with this title. */
export async function whoWasPushed(world, title) {
  const { pushes } = await world.recordings();
  return pushes.flatMap((push) => (push.title === title ? push.userId : [])).sort();
}
