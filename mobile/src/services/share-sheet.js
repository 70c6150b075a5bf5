import { Share } from 'react-native';

/** Resolves to 'opened' or 'dismissed', and rejects where there is no share sheet. */
export async function openShareSheet(message) {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'dismissed' : 'opened';
}
