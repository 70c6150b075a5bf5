export const APP_NAME = 'Technician Tracker';

/** The app's palette. Tailwind reads it too, so each name is also a class: `bg-page`, `text-ink`. */
export const colors = {
  night: '#181818',
  black: '#000000',
  white: '#FFFFFF',
  page: '#F3F4F6',
  soft: '#F3F4F6',
  line: '#E5E7EB',
  outline: '#6B7280',
  ink: '#111827',
  muted: '#4B5563',
  dim: '#9CA3AF', // Readable on night and black only.
  link: '#2563EB',
  danger: '#B91C1C',
  success: '#15803D',
  warning: '#854D0E',
  dangerSoft: '#FEE2E2',
  successSoft: '#DCFCE7',
  warningSoft: '#FEF9C3',
  infoSoft: '#EFF6FF',
};

/** Ground and text colour of each tone that chips and notices come in. */
export const tones = {
  neutral: { ground: colors.soft, text: colors.muted },
  info: { ground: colors.infoSoft, text: colors.link },
  success: { ground: colors.successSoft, text: colors.success },
  warning: { ground: colors.warningSoft, text: colors.warning },
  danger: { ground: colors.dangerSoft, text: colors.danger },
  dark: { ground: colors.night, text: colors.white },
};
