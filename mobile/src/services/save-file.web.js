const KEEP_FOR_DOWNLOAD_MS = 60_000;

export async function saveFile({ name, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_FOR_DOWNLOAD_MS);
}
