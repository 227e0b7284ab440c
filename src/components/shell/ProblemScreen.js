import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Header } from "../Header";
import { Body, Screen } from "../Screen";

export function ProblemScreen({ title, hint, action, onAction }) {
  return (
    <Screen>
      <Header title="Map Scale Practice" />
      <Body>
        <EmptyState icon="compass-outline" title={title} hint={hint}>
          <Button title={action} onPress={onAction} />
        </EmptyState>
      </Body>
    </Screen>
  );
}
