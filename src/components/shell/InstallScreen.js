import { View } from "react-native";
import { layout } from "@/theme";
import { AppText, Heading } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { IconTile } from "../IconTile";
import { Body, Screen } from "../Screen";
import { TitleBar } from "../TitleBar";

const STEPS = {
  "share-outline": "Tap Share. It may be under Safari’s ••• button.",
  "add-circle-outline": "Choose Add to Home Screen (on a Mac, Add to Dock).",
  "apps-outline": "Open Map Scale from its new icon.",
};

export function InstallScreen({ onCarryOn }) {
  return (
    <Screen>
      <TitleBar title="Map Scale Practice" />
      <Body>
        <Card>
          <Heading variant="question">Add this app to your Home Screen</Heading>
          <AppText>
            In a tab, Safari erases your answers and questions after a week without a visit. On the
            Home Screen they are kept.
          </AppText>
          {Object.entries(STEPS).map(([icon, text], index) => (
            <View key={icon} style={layout.row}>
              <IconTile name={icon} />
              <AppText variant="strong" style={layout.fill}>{`${index + 1}. ${text}`}</AppText>
            </View>
          ))}
        </Card>
        <Button kind="plain" tone="neutral" title="Carry on in this tab" onPress={onCarryOn} />
      </Body>
    </Screen>
  );
}
