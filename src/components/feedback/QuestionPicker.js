import { useState } from "react";
import { searchQuestions } from "@/domain/feedback";
import { joinUnits } from "@/domain/format";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { EmptyNotice } from "../EmptyNotice";
import { ListBody } from "../Screen";
import { TextField } from "../TextField";
import { Touchable } from "../Touchable";

export function QuestionPicker({ questions, onPick }) {
  const [search, setSearch] = useState("");
  return (
    <ListBody
      data={searchQuestions(questions, search)}
      ListHeaderComponent={
        <TextField label="Search the questions" value={search} onChangeText={setSearch} />
      }
      ListEmptyComponent={
        <EmptyNotice
          icon="search-outline"
          title="No question matches"
          hint="Try one word or number from the question."
        />
      }
      renderItem={({ item }) => (
        <Touchable onPress={() => onPick(item.id)}>
          <Card>
            <AppText>{joinUnits(item.prompt)}</AppText>
          </Card>
        </Touchable>
      )}
    />
  );
}
