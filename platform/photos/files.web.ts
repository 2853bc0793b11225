export const readBytes = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const discard = (uri: string): void => URL.revokeObjectURL(uri);
