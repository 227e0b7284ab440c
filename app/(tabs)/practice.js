import { router } from "expo-router";
import { useState } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Segments } from "@/components/Choices";
import { TitleBar } from "@/components/TitleBar";
import { TypeCards } from "@/components/practice/TypeCards";
import { Body, Footer, Screen } from "@/components/Screen";
import { Banner } from "@/components/shell/Banner";
import { SpokenLine } from "@/components/SpokenLine";
import { pluralise } from "@/domain/format";
import { matchesKind, SOURCE_NAMES, TYPE_NAMES } from "@/domain/questionTypes";
import { SESSION_LENGTHS } from "@/domain/session";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { useStartDrill } from "@/hooks/useStartDrill";
import { isSafariTab } from "@/services/safariTab.service";
import {
  selectHasRecords,
  selectLastLength,
  selectQuestions,
  selectTally,
} from "@/store/selectors";
import { startPractice } from "@/store/startActions";
import { layout } from "@/theme";

const AT_RISK =
  "Safari erases these records after a week away; Add to Home Screen starts empty, but keeps new ones.";

const countOf = (questions, kind) =>
  questions.filter((question) => matchesKind(question, kind)).length;

const bankCountsOf = (questions) =>
  Object.fromEntries(
    Object.keys(TYPE_NAMES).map((type) => [type, countOf(questions, { type, source: "bank" })]),
  );

function PoolNotice({ poolSize }) {
  return (
    <SpokenLine variant="label" tone="warning" style={layout.centred}>
      {poolSize === 0
        ? "No questions of this type yet"
        : `Only ${pluralise(poolSize, "question")} available, so the session will be shorter.`}
    </SpokenLine>
  );
}

export default function PracticeScreen() {
  const questions = useFocusedSelector(selectQuestions);
  const tally = useFocusedSelector(selectTally);
  const lastLength = useFocusedSelector(selectLastLength);
  const hasRecords = useFocusedSelector(selectHasRecords);
  const [type, setType] = useState("mixed");
  const [source, setSource] = useState("bank");
  const [length, setLength] = useState(lastLength);
  const start = useStartDrill();
  const bankCounts = bankCountsOf(questions);
  const poolSize = countOf(questions, { type, source });

  return (
    <Screen>
      <TitleBar title="Practice">
        <Button
          kind="plain"
          icon="bulb-outline"
          title="How scale works"
          onPress={() => router.navigate("/how-scale-works")}
        />
      </TitleBar>
      {isSafariTab && hasRecords && <Banner tone="warning" message={AT_RISK} />}
      <Body>
        <TypeCards value={type} onChange={setType} bankCounts={bankCounts} tally={tally} />
        <Segments
          showLabel
          label="Session length"
          options={SESSION_LENGTHS}
          value={length}
          onChange={setLength}
        />
        <Segments
          showLabel
          label="Questions from"
          options={SOURCE_NAMES}
          value={source}
          onChange={setSource}
        />
        {poolSize === 0 && (
          <AppText variant="hint">You can add your own questions on the More tab.</AppText>
        )}
      </Body>
      <Footer>
        {poolSize < length && <PoolNotice poolSize={poolSize} />}
        <Button
          title="Start"
          icon="play"
          disabled={poolSize === 0}
          onPress={() => start(startPractice({ type, source, length }))}
        />
      </Footer>
    </Screen>
  );
}
