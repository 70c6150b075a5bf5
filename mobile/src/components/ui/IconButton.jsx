import { Pressable } from 'react-native';
import { colors } from '@/styles/theme';
import DirectionalIcon from './DirectionalIcon';

const VARIANTS = {
  plain: { box: '', color: colors.ink },
  onDark: { box: '', color: colors.white },
  soft: { box: 'bg-line', color: colors.ink },
  solid: { box: 'bg-black', color: colors.white },
};

/** `label` is what a screen reader says. A `directional` icon is mirrored right to left. */
export default function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  directional = false,
  disabled = false,
  className = '',
  ...props
}) {
  const { box, color } = VARIANTS[variant];
  const opacity = disabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${box} ${opacity} ${className}`}
      {...props}
    >
      {directional ? (
        <DirectionalIcon icon={Icon} size={24} color={color} />
      ) : (
        <Icon size={24} color={color} />
      )}
    </Pressable>
  );
}
