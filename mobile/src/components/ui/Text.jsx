import { Text as NativeText, Platform } from 'react-native';

const VARIANTS = {
  display: { size: 'text-4xl', weight: 'medium' },
  title: { size: 'text-2xl', weight: 'bold' },
  section: { size: 'text-xl', weight: 'semibold' },
  row: { size: 'text-lg', weight: 'medium' },
  body: { size: 'text-base' },
  detail: { size: 'text-sm', tone: 'muted' },
  caption: { size: 'text-xs', tone: 'muted' },
};

const WEIGHTS = {
  normal: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  white: 'text-white',
  dim: 'text-dim',
  link: 'text-link',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
};

// Phones read "left" as the start of the line. The web has its own rule in global.css.
const ALIGN_START = Platform.OS === 'web' ? 'line-start' : 'text-left';

export default function Text({ variant = 'body', tone, weight, className = '', ...props }) {
  const look = VARIANTS[variant];
  const weightClass = WEIGHTS[weight ?? look.weight ?? 'normal'];
  const toneClass = TONES[tone ?? look.tone ?? 'ink'];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${ALIGN_START} ${look.size} ${weightClass} ${toneClass} ${className}`}
      {...props}
    />
  );
}
