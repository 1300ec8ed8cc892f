export async function download(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} did not load (status ${response.status}).`);
  return response.blob();
}

export const openPicture = async (uri: string): Promise<ImageBitmap> =>
  createImageBitmap(await download(uri));
