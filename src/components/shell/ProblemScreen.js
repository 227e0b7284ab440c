import { Button } from "../Button";
import { EmptyNotice } from "../EmptyNotice";
import { TitleBar } from "../TitleBar";
import { Body, Screen } from "../Screen";

export function ProblemScreen({ title, hint, action, onAction, otherAction, onOtherAction }) {
  return (
    <Screen>
      <TitleBar title="Map Scale Practice" />
      <Body>
        <EmptyNotice icon="compass-outline" title={title} hint={hint}>
          <Button title={action} onPress={onAction} />
          {otherAction && <Button kind="tinted" title={otherAction} onPress={onOtherAction} />}
        </EmptyNotice>
      </Body>
    </Screen>
  );
}
