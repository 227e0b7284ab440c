import { Redirect } from "expo-router";

export default function LaunchScreen() {
  return <Redirect href="/practice" />;
}
