import { Button } from "@/components/Button";
import { EmptyNotice } from "@/components/EmptyNotice";
import { TitleBar } from "@/components/TitleBar";
import { MistakeRow } from "@/components/mistakes/MistakeRow";
import { MistakeFilters } from "@/components/mistakes/MistakeFilters";
import { Body, Footer, ListBody, Screen } from "@/components/Screen";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useMistakeFilter } from "@/hooks/useMistakeFilter";
import { useStartDrill } from "@/hooks/useStartDrill";
import { removeMistake } from "@/store/recordActions";
import { selectMistakeRows } from "@/store/selectors";
import { startAlike, startRedo } from "@/store/startActions";

const REMOVE_DIALOG = {
  title: "Remove this mistake?",
  message: "It leaves this list. Your statistics do not change.",
  action: "Remove",
};

const idOfRow = ({ question }) => question.id;

function NoneShown({ rows, filter }) {
  const isAllMastered =
    filter.status === "open" && rows.every(({ mistake }) => mistake.status === "mastered");
  return isAllMastered ? (
    <EmptyNotice
      icon="ribbon-outline"
      title="Every mistake mastered. Well done!"
      hint="Start a new drill, or choose Mastered to look back."
    />
  ) : (
    <EmptyNotice
      icon="funnel-outline"
      title="No mistakes match these filters"
      hint="Choose another status, type or source."
    />
  );
}

function MistakeList({ rows }) {
  const { filter, setFilter, shown, listKey } = useMistakeFilter(rows);
  const remove = useConfirmedAction(removeMistake, REMOVE_DIALOG);
  const start = useStartDrill();
  const tryAlike = (question) => start(startAlike(question));

  return (
    <>
      <ListBody
        key={listKey}
        data={shown}
        initialNumToRender={7}
        keyExtractor={idOfRow}
        renderItem={({ item }) => <MistakeRow {...item} onRemove={remove} onTryAlike={tryAlike} />}
        ListHeaderComponentStyle={null}
        ListHeaderComponent={
          <MistakeFilters filter={filter} onChange={setFilter} matchCount={shown.length} />
        }
        ListEmptyComponent={<NoneShown rows={rows} filter={filter} />}
      />
      <Footer>
        <Button
          title="Practise filtered"
          icon="play"
          disabled={shown.length === 0}
          onPress={() => start(startRedo(shown.map(idOfRow), filter.type))}
        />
      </Footer>
    </>
  );
}

export default function MistakesScreen() {
  const rows = useFocusedSelector(selectMistakeRows);
  return (
    <Screen>
      <TitleBar title="Mistakes" />
      {rows.length > 0 ? (
        <MistakeList rows={rows} />
      ) : (
        <Body>
          <EmptyNotice
            icon="book-outline"
            title="No mistakes yet — finish a drill to see them here."
            hint="Answer a mistake correctly twice in a row, without help, to master it."
          />
        </Body>
      )}
    </Screen>
  );
}
