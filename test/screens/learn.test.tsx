import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeServices } from "@test/fakes/services";
import { advanceTime, renderApp } from "@test/render-app";
import { GREETING_SCRIPT } from "@test/run-scripts";
import { pressButton } from "@test/press-button";
import { findCourseItem, getCategoryItems, getCourseItems } from "@/learn/bundled-course";
import { recordActivity, resetProgress } from "@/learn/progress-store";
import { getProjectStore } from "@/projects/project-store";

const lesson = findCourseItem("counting-with-range");
const lessonUrl = `/lesson/${lesson.id}`;
const loopItemCount = getCategoryItems("loops").length;

async function searchLessons(text) {
  fireEvent.changeText(screen.getByLabelText("Search lessons"), text);
  await advanceTime(250);
}

async function pressBlockButton(name, blockIndex = 0) {
  fireEvent.press(screen.getAllByRole("button", { name })[blockIndex]);
  await advanceTime();
}

describe("Learn", () => {
  test("a new learner starts at the first lesson", async () => {
    await renderApp(createFakeServices(), "/learn");

    await pressButton(/^Start: /);

    expect(screen).toHavePathname(`/lesson/${getCourseItems()[0].id}`);
  });

  test("an opened lesson counts as progress and is continued after a restart", async () => {
    const services = createFakeServices();
    const app = await renderApp(services, lessonUrl);
    await advanceTime(1000);
    app.unmount();

    await renderApp(createFakeServices({ keyValueStore: services.keyValueStore }), "/learn");

    expect(screen.getByLabelText(`Loops, 1 of ${loopItemCount} done`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Continue: ${lesson.title}`)).toBeOnTheScreen();
  });

  test("resetting progress empties the categories", async () => {
    const services = createFakeServices();
    recordActivity(services, { itemId: lesson.id, itemType: "lesson", state: "viewed" });
    resetProgress(services);

    await renderApp(services, "/learn");

    expect(screen.getByLabelText(`Loops, 0 of ${loopItemCount} done`)).toBeOnTheScreen();
  });

  test("a complete course leads to the templates", async () => {
    const services = createFakeServices();
    for (const { id, type } of getCourseItems()) {
      recordActivity(services, { itemId: id, itemType: type, state: "solved" });
    }
    await renderApp(services, "/learn");

    await pressButton(/^Get ideas/);

    expect(screen).toHavePathname("/templates");
  });

  test("a search result opens its lesson", async () => {
    await renderApp(createFakeServices(), "/learn");

    await searchLessons("RANGE");
    await pressButton(`${lesson.title}, Loops · Lesson ${lesson.number}`);

    expect(screen).toHavePathname(lessonUrl);
  });

  test("a search with no matches can be cleared", async () => {
    await renderApp(createFakeServices(), "/learn");

    await searchLessons("zzzz");
    expect(screen.getByText("No matches")).toBeOnTheScreen();
    await pressButton("Clear filter");

    expect(screen.getByText("Categories")).toBeOnTheScreen();
  });

  test.each(["Category", "Lesson", "Challenge"])("an unknown %s is not found", async (subject) => {
    await renderApp(createFakeServices(), `/${subject.toLowerCase()}/unknown`);

    expect(screen.getByText(`${subject} not found`)).toBeOnTheScreen();
  });
});

describe("Lesson", () => {
  test("Back after Next returns to the category, which shows both lessons as viewed", async () => {
    await renderApp(createFakeServices(), "/category/loops");

    await pressButton(/^Start: /);
    await pressButton(/^Next: /);
    await pressButton("Go back");

    expect(screen.getAllByText(/· Viewed$/)).toHaveLength(2);
  });

  test("a block runs its own code and answers input inline", async () => {
    const services = createFakeServices();
    services.runner.setScript(GREETING_SCRIPT);
    await renderApp(services, lessonUrl);

    await pressBlockButton("Run", 1);
    fireEvent.changeText(screen.getByLabelText("Program input"), "Ana");
    await pressButton("Send");

    expect(services.runner.runs[0].files[0].content).toBe(lesson.codeBlocks[1]);
    expect(screen.getByText(/Hi Ana/)).toBeOnTheScreen();
  });

  test("running a second block asks before it stops the first", async () => {
    const services = createFakeServices();
    services.runner.enqueueScript([]);
    await renderApp(services, lessonUrl);

    await pressBlockButton("Run");
    await pressBlockButton("Run");
    expect(services.runner.runs).toHaveLength(1);
    await pressButton("Stop and run");

    expect(screen.getByText(/^Stopped/)).toBeOnTheScreen();
    expect(screen.getByText(/^Finished/)).toBeOnTheScreen();
  });

  test("leaving a lesson stops its program", async () => {
    const services = createFakeServices();
    services.runner.enqueueScript([]);
    await renderApp(services, lessonUrl);
    await pressBlockButton("Run");

    await pressButton(/^Next: /);
    await pressBlockButton("Run");

    expect(services.runner.runs).toHaveLength(2);
  });

  test("Step through records the block", async () => {
    const services = createFakeServices();
    await renderApp(services, lessonUrl);

    await pressBlockButton("Step through");

    expect(screen).toHavePathname("/step-through");
    expect(services.runner.runs).toMatchObject([
      { files: [{ content: lesson.codeBlocks[0] }], options: { isTraced: true } },
    ]);
  });

  test("Open in editor creates one lesson project, even on a double tap", async () => {
    const services = createFakeServices();
    await renderApp(services, lessonUrl);

    const [button] = screen.getAllByRole("button", { name: "Open in editor" });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(getProjectStore(services).summaries.getState()).toMatchObject([
      { name: lesson.title, origin: "lesson" },
    ]);
    expect(services.editorPage.getContent()).toBe(`${lesson.codeBlocks[0]}\n`);
  });
});
