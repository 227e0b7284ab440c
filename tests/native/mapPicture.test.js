import { render, screen } from "@testing-library/react-native";
import { QuestionPicture } from "@/components/QuestionPicture";
import { bank } from "../support/records";

const MOST_SHAPES = 70;

const shapes = () => screen.root.findAll(({ type }) => /^RNSVG(Path|Rect|Circle|Text)$/.test(type));

test.each(bank.filter(({ picture }) => picture).map((question) => [question.id, question]))(
  "%s draws as one image, in few shapes",
  (_, question) => {
    const { from, to } = question.picture;
    render(<QuestionPicture question={question} />);
    expect(screen.getByRole("img")).toHaveAccessibleName(new RegExp(`${from} and ${to}`));
    expect(shapes().length).toBeGreaterThan(20);
    expect(shapes().length).toBeLessThanOrEqual(MOST_SHAPES);
  },
);

// A phone takes a height from the uncapped width, which would stretch the frame on a tablet.
test("the map’s width is capped outside the view that has its shape", () => {
  render(<QuestionPicture question={bank.find(({ picture }) => picture)} />);
  expect(screen.root).toHaveStyle({ maxWidth: 400 });
  expect(screen.getByRole("img")).toHaveStyle({ aspectRatio: 4 / 3 });
  expect(screen.getByRole("img")).not.toHaveStyle({ maxWidth: 400 });
});
