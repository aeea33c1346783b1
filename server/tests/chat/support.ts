export * from '../../../dev/testing/conversations';

export async function historyOf(reader, channelId) {
  return (await reader.get(`/channels/${channelId}/messages`)).items;
}

/** Collects each `message:new` that the user's socket gets from now on. */
export async function listen(world, reader) {
  const socket = await world.connect(reader);
  const heard = [];
  socket.on('message:new', (message) => heard.push(message));
  return heard;
}

export async function ask(world, caller, event, input) {
  return (await world.connect(caller)).emitWithAck(event, input);
}
