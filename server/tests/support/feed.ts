/** All records of a kind that a new phone of this user would be given. */
export async function copyOf(caller, kind) {
  const held = new Map();
  let page = { cursor: '', more: true, changes: [] };
  while (page.more) {
    page = await caller.get(`/changes?cursor=${page.cursor}`);
    for (const change of page.changes.filter((each) => each.kind === kind.name)) {
      held.set(change.id, change.record);
    }
  }
  return [...held.values()].filter(Boolean);
}

/** Follows the feed from now on. Live changes collect in `changes`. */
export async function followFeed(world, caller) {
  const socket = await world.connect(caller);
  await socket.emitWithAck('feed:follow', {});
  const changes = [];
  socket.on('feed:page', (page) => changes.push(...page.changes));
  return { socket, changes };
}
