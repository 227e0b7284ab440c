import { router } from "expo-router";
import { Button } from "@/components/Button";
import { EmptyNotice } from "@/components/EmptyNotice";
import { TitleBar } from "@/components/TitleBar";
import { CustomQuestionCard } from "@/components/questions/CustomQuestionCard";
import { Footer, ListBody, Screen } from "@/components/Screen";
import { goBackOr } from "@/services/navigation.service";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { deleteCustomQuestion } from "@/store/recordActions";
import { selectNewestCustomQuestions } from "@/store/selectors";

const DELETE_DIALOG = {
  title: "Delete this question?",
  message: "It also leaves Mistakes. Past answers still count in your statistics.",
  action: "Delete",
};

const edit = (id) => router.navigate({ pathname: "/questions/edit", params: { id } });

export default function QuestionsScreen() {
  const questions = useFocusedSelector(selectNewestCustomQuestions);
  const remove = useConfirmedAction(deleteCustomQuestion, DELETE_DIALOG);
  return (
    <Screen>
      <TitleBar title="My questions" onBack={() => goBackOr("/more")} />
      <ListBody
        // A new question is the first row, and starts the list again at its top.
        key={questions[0]?.id}
        data={questions}
        initialNumToRender={5}
        renderItem={({ item }) => (
          <CustomQuestionCard question={item} onEdit={edit} onDelete={remove} />
        )}
        ListEmptyComponent={
          <EmptyNotice
            icon="create-outline"
            title="No questions of your own yet"
            hint="Add one from a textbook, then choose My questions on the Practice tab."
          />
        }
      />
      <Footer>
        <Button
          title="Add question"
          icon="add"
          onPress={() => router.navigate("/questions/edit")}
        />
      </Footer>
    </Screen>
  );
}
