import { ActivityIndicator, Pressable } from 'react-native';
import { colors } from '@/styles/theme';
import Text from './Text';

const VARIANTS = {
  primary: { box: 'border-black bg-black', tone: 'white' },
  secondary: { box: 'border-line bg-line', tone: 'ink' },
  outline: { box: 'border-outline bg-white', tone: 'ink' },
  danger: { box: 'border-dangerSoft bg-dangerSoft', tone: 'danger' },
  ghost: { box: 'border-transparent', tone: 'link' },
  light: { box: 'border-white bg-white', tone: 'ink' },
};

const SIZES = {
  small: { box: 'min-h-[44px] px-4', text: 'body', icon: 18 },
  normal: { box: 'min-h-[52px] px-5', text: 'body', icon: 20 },
  large: { box: 'min-h-[60px] px-5', text: 'row', icon: 22 },
};

export default function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'normal',
  busy = false,
  disabled = false,
  className = '',
  ...props
}) {
  const { box, tone } = VARIANTS[variant];
  const sizing = SIZES[size];
  const opacity = disabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 rounded-full border py-2 active:opacity-70 ${box} ${sizing.box} ${opacity} ${className}`}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {Icon && !busy && <Icon size={sizing.icon} color={colors[tone]} />}
      <Text variant={sizing.text} weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
