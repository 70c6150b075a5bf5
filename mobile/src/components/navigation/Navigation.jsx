import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useIsRightToLeft } from '@/hooks/useIsRightToLeft';
import { APP_NAME, colors } from '@/styles/theme';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const TITLE = { formatter: () => APP_NAME };

export default function Navigation(props) {
  return (
    <NavigationContainer
      theme={THEME}
      direction={useIsRightToLeft() ? 'rtl' : 'ltr'}
      documentTitle={TITLE}
      {...props}
    />
  );
}
