import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Navigation from '@/components/navigation/Navigation';

const Stack = createNativeStackNavigator();

const SCREENS = {
  signedOut: {
    Welcome: () => require('./WelcomeScreen'),
    SignIn: () => require('./SignInScreen'),
  },
  fetching: { Fetching: () => require('./FetchingScreen') },
  setup: { BusinessSetup: () => require('./BusinessSetupScreen') },
};

/** The screens before Today. They have no addresses, so a link into the app survives signing in. */
export default function EntryNavigator({ stage }) {
  return (
    <Navigation>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS[stage]).map(([name, load]) => (
          <Stack.Screen key={name} name={name} getComponent={() => load().default} />
        ))}
      </Stack.Navigator>
    </Navigation>
  );
}
