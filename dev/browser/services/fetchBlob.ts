export async function fetchBlob(url: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(url, init);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}
