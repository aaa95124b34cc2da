import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeServices } from "@test/fakes/services";
import { advanceTime, renderApp } from "@test/render-app";
import { pressControl, pressButton } from "@test/press-button";
import { getContent } from "@/content/bundled-content";
import { getProjectStore } from "@/projects/project-store";

const { templates } = getContent();
const converter = templates.find((template) => template.kind === "converter");

async function createFromTemplate(name) {
  await pressButton("Use template");
  fireEvent.changeText(screen.getByLabelText("Project name"), name);
  await pressButton("Create");
}

test("acceptance check 8: editing a copy of a template leaves the template unchanged", async () => {
  const services = createFakeServices();
  const originalCode = converter.files[0].content;
  await renderApp(services, "/templates");
  await pressButton(`${converter.title}, ${converter.summary}, Converter`);

  await createFromTemplate("Conv");
  services.editorPage.type("# edited");
  await pressButton("Go back");

  const projects = getProjectStore(services);
  const [{ id }] = projects.summaries.getState();
  expect(projects.getProject(id)).toMatchObject({ name: "Conv", origin: "template" });
  expect(projects.getProject(id).files[0].content).toBe(`${originalCode}# edited`);
  await createFromTemplate("Second copy");
  expect(services.editorPage.getContent()).toBe(originalCode);
});

test("a kind chip hides the other kinds", async () => {
  await renderApp(createFakeServices(), "/templates");

  await pressControl("radio", "Game");

  expect(screen.getAllByLabelText(/, Game$/)).not.toHaveLength(0);
  expect(screen.queryByLabelText(/, Converter$/)).toBeNull();
});

test("Clear filter resets both the search and the kind", async () => {
  await renderApp(createFakeServices(), "/templates");
  await pressControl("radio", "Game");
  fireEvent.changeText(screen.getByLabelText("Search templates"), converter.summary);
  await advanceTime(250);

  await pressButton("Clear filter");

  expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
  expect(screen.getByText(converter.title)).toBeOnTheScreen();
});

test("the preview shows each file of a template", async () => {
  const template = templates.find(({ files }) => files.length > 1);
  const { fileName, content } = template.files[1];
  const [firstLine] = content.split("\n");
  await renderApp(createFakeServices(), `/template/${template.id}`);
  expect(screen.queryByText(firstLine)).toBeNull();

  await pressControl("radio", fileName);

  expect(screen.getByText(firstLine)).toBeOnTheScreen();
});
