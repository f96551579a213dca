import { Redirect } from 'expo-router';

export function NotFoundScreen() {
  return <Redirect href="/" />;
}
