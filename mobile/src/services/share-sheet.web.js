export async function openShareSheet(message) {
  try {
    await navigator.share({ text: message });
    return 'opened';
  } catch (error) {
    if (error.name === 'AbortError') return 'dismissed';
    throw error;
  }
}
