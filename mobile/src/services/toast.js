import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const show = (type) => (title, detail) => {
  const text = [title, detail].filter(Boolean).join(' ');
  // Long messages stay up for as long as they take to read.
  Toast.show({ type, text1: title, text2: detail, visibilityTime: 2500 + text.length * 50 });
  AccessibilityInfo.announceForAccessibility(text);
};

export const toast = { success: show('success'), error: show('error'), info: show('info') };
