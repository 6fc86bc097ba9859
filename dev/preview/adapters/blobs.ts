export function createBlob(bytes: Uint8Array, type = ''): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>], {type});
}

export async function readBytes(source: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await source.arrayBuffer());
}

export async function fetchBytes(url: string, options?: RequestInit): Promise<Uint8Array> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`${url} returned status ${response.status}: ${await response.text()}`);
  }
  return readBytes(response);
}
