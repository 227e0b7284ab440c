import { router } from "expo-router";
import { AppText, Heading } from "@/components/AppText";
import { Card } from "@/components/Card";
import { TitleBar } from "@/components/TitleBar";
import { OptionCard } from "@/components/OptionCard";
import { Body, Screen } from "@/components/Screen";

export default function MoreScreen() {
  return (
    <Screen>
      <TitleBar title="More" />
      <Body>
        <OptionCard
          icon="create-outline"
          title="My questions"
          hint="Add questions from a textbook or homework"
          onPress={() => router.navigate("/questions")}
        />
        <OptionCard
          icon="chatbubble-ellipses-outline"
          title="Feedback"
          hint="Note a bug, a wrong question or an idea"
          onPress={() => router.navigate("/feedback")}
        />
        <Card>
          <Heading>About and privacy</Heading>
          <AppText>
            Map Scale Practice teaches scale, map distance and real distance. It needs no account,
            no network and no permissions.
          </AppText>
          <AppText>
            All data stays on this device. The developer collects nothing. Feedback leaves the
            device only if you share it yourself.
          </AppText>
          <AppText>
            There is no backup. Uninstalling the app deletes your records, and so does clearing this
            site’s data in a browser.
          </AppText>
        </Card>
      </Body>
    </Screen>
  );
}
