import { Button } from "../Button";
import { EmptyNotice } from "../EmptyNotice";
import { TitleBar } from "../TitleBar";
import { Body, Screen } from "../Screen";

export function ProblemScreen({ title, hint, action, onAction }) {
  return (
    <Screen>
      <TitleBar title="Map Scale Practice" />
      <Body>
        <EmptyNotice icon="compass-outline" title={title} hint={hint}>
          <Button title={action} onPress={onAction} />
        </EmptyNotice>
      </Body>
    </Screen>
  );
}
