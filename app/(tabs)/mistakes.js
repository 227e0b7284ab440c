import { useDeferredValue, useMemo, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyNotice } from "@/components/EmptyNotice";
import { TitleBar } from "@/components/TitleBar";
import { MistakeCard } from "@/components/mistakes/MistakeCard";
import { MistakeFilters } from "@/components/mistakes/MistakeFilters";
import { Body, Footer, ListBody, Screen } from "@/components/Screen";
import { DEFAULT_MISTAKE_FILTER, matchesMistakeFilter } from "@/domain/mistakes";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { useStartDrill } from "@/hooks/useStartDrill";
import { startRedo } from "@/store/drillActions";
import { removeMistake } from "@/store/recordActions";
import { selectMistakeRows } from "@/store/selectors";

const REMOVE_DIALOG = {
  title: "Remove this mistake?",
  message: "It leaves this list. Your statistics do not change.",
  action: "Remove",
};

const idOfRow = ({ question }) => question.id;

function MistakeList({ rows }) {
  const [filter, setFilter] = useState(DEFAULT_MISTAKE_FILTER);
  const shown = useMemo(
    () => rows.filter((row) => matchesMistakeFilter(row, filter)),
    [rows, filter],
  );
  // A chip answers at once, and its rows follow without blocking the next tap.
  const drawn = useDeferredValue(shown);
  const remove = useConfirmedAction(removeMistake, REMOVE_DIALOG);
  const start = useStartDrill();

  return (
    <>
      <ListBody
        data={drawn}
        keyExtractor={idOfRow}
        renderItem={({ item }) => <MistakeCard {...item} onRemove={remove} />}
        ListHeaderComponent={
          <MistakeFilters filter={filter} onChange={setFilter} matchCount={shown.length} />
        }
        ListEmptyComponent={
          <EmptyNotice
            icon="funnel-outline"
            title="No mistakes match these filters"
            hint="Choose another status, type or source."
          />
        }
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
            hint="Answer a mistake correctly twice in a row to master it."
          />
        </Body>
      )}
    </Screen>
  );
}
