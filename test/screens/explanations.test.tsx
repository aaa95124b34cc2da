import { act, screen, within } from "@testing-library/react-native";
import { getProjectStore } from "@/projects/project-store";
import { grantPro } from "@test/grant-pro";
import { pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";
import { prepareProject, pressRun } from "@test/run-project";

const NAME_ERROR = {
  status: "error",
  errorType: "NameError",
  errorMessage: "name 'totl' is not defined",
  errorFile: "main.py",
  errorLine: 2,
  errorFacts: {
    errorTypes: ["NameError", "Exception"],
    frames: [
      {
        fileName: "main.py",
        functionName: "<module>",
        line: 2,
        column: 7,
        endLine: 2,
        endColumn: 11,
      },
    ],
    variables: [{ code: "total", type: "int", preview: "5" }],
  },
};

async function runFailingProject({ isPro = true, result = NAME_ERROR, syntaxProblem = null } = {}) {
  const script = [{ event: "done", result: { ...result } }];
  const { services, projectId } = await prepareProject(script, "total = 5\nprint(totl)");
  if (isPro) {
    await grantPro(services);
  }

  services.runner.setSyntaxChecker(() => syntaxProblem);
  const app = await renderApp(services, `/project/${projectId}`);
  await pressRun();
  const projects = getProjectStore(services);
  return {
    app,
    getContent: () => projects.getProject(projectId).files[0].content,
    setContent: (content) =>
      projects.editFile(projectId, projects.getProject(projectId).files[0].id, content),
  };
}

function getCard() {
  return within(screen.getByLabelText("Explanation"));
}

test("acceptance check 6: a free user's locked card opens the Paywall", async () => {
  const { app } = await runFailingProject({ isPro: false });
  expect(screen.queryByText(/typo/)).toBeNull();

  await pressButton(/^Explanation, locked/);

  expect(app.getPathname()).toBe("/paywall");
});

test("acceptance check 7: a Pro user's card names the undefined variable", async () => {
  await runFailingProject();

  expect(getCard().getByText(/Python has no variable called totl\./)).toBeOnTheScreen();
  expect(getCard().getByText("Change line 2 of main.py")).toBeOnTheScreen();
  expect(getCard().getByLabelText("Add: print(total)")).toBeOnTheScreen();
});

test("Apply fix changes the file and is not offered again", async () => {
  const { getContent } = await runFailingProject();

  await pressButton("Apply fix");

  expect(getContent()).toBe("total = 5\nprint(total)");
  expect(getCard().getByText(/Fix applied/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Apply fix" })).toBeNull();
});

test("Apply fix is refused after the line has changed", async () => {
  const { getContent, setContent } = await runFailingProject();
  await act(async () => setContent("total = 5\nprint(totl, 1)"));

  await pressButton("Apply fix");

  expect(getContent()).toBe("total = 5\nprint(totl, 1)");
  expect(getCard().getByText(/has changed since the run/)).toBeOnTheScreen();
});

test("a fix that does not compile is not offered", async () => {
  await runFailingProject({
    syntaxProblem: { message: "invalid syntax", line: 2, column: 1, endLine: 2, endColumn: 2 },
  });

  expect(getCard().getByText(/typo/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Apply fix" })).toBeNull();
});

test("malformed facts leave the generic explanation", async () => {
  await runFailingProject({ result: { ...NAME_ERROR, errorFacts: { frames: "none" } } });

  expect(getCard().getByText(/Python doesn't know this name/)).toBeOnTheScreen();
});

test("a timeout is explained as an endless loop", async () => {
  await runFailingProject({ result: { status: "timedOut" } });

  expect(getCard().getByText(/endless loop/)).toBeOnTheScreen();
});

test("a stopped run shows no card", async () => {
  await runFailingProject({ isPro: false, result: { status: "stopped" } });

  expect(screen.queryByText("Explanation")).toBeNull();
});
