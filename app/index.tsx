import { Redirect } from 'expo-router';

// RootStack sends a signed-in user to their role's tabs before this renders.
export default function IndexScreen() {
  return <Redirect href="/sign-in" />;
}
